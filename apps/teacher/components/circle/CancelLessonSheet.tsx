import { addDays, LIMITS, type Day } from '@tasmee/rules';
import { useSaver } from '@/hooks/data/useSaves';
import { useCircleState } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { CancelledNotice } from '../attendance/CancelledNotice';
import { DateField, Field, FormSheet, Section, toast } from '../kit';

/** Cancels one day's lesson, and lists those still to come that are cancelled. */
export function CancelLessonSheet({ circleId, date, onClose }: { circleId: string; date: Day; onClose: () => void }) {
  const { t, format } = useText();
  const today = useToday();
  const save = useSaver();
  const coming = useCircleState(circleId).cancellations.filter((each) => each.date >= today && !each.deleted);
  const form = useForm({
    initial: { date, reason: '' },
    schema: ({ cancellationBody, day }) => cancellationBody.pick({ reason: true }).extend({ date: day }),
    async send(body) {
      await save([{ ...body, type: 'cancellation', circleId }]);
      toast(t('circle.cancelledOn', { day: format.dayName(body.date) }));
    },
    onDone: onClose,
  });
  return (
    <FormSheet title={t('circle.cancelLesson')} form={form} submitLabel={t('circle.cancelAction')} onClose={onClose}>
      <DateField
        {...form.bind('date')}
        label={t('calendar.day')}
        hint={t('circle.cancelLine')}
        min={addDays(today, -LIMITS.recordDays)}
        max={addDays(today, LIMITS.recordDays)}
      />
      <Field {...form.bind('reason')} label={t('circle.cancelReason')} />
      {coming.length > 0 && (
        <Section title={t('circle.cancelledLessons')}>
          {coming.map((cancellation) => (
            <CancelledNotice key={cancellation.date} circleId={circleId} cancellation={cancellation} />
          ))}
        </Section>
      )}
    </FormSheet>
  );
}
