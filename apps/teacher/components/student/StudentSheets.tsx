import type { Circle } from '@tasmee/contract';
import { addDays, daysFromTo, heardOn, LIMITS, meetsOn, parseNumber, scheduleOf } from '@tasmee/rules';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useSaveMarks } from '@/hooks/data/useSaves';
import { useToday } from '@/hooks/data/useToday';
import { useNewId } from '@/hooks/useNewId';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { dayIn } from '@/services/store/unsent';
import { Button, DateField, FailureNotice, Field, FormSheet, Notice, Segmented, Sheet, Text, toast } from '../kit';
import { AyahField, DirectionField } from '../mushaf/PositionFields';

export interface StudentSheetProps {
  student: StudentFile;
  circle: Circle;
  onClose: () => void;
}

export function NextPortionSheet({ student, onClose }: StudentSheetProps) {
  const { t } = useText();
  const date = useToday();
  const { next, direction } = student.bookmark;
  const form = useServerForm({
    initial: { start: next ?? student.start, direction },
    schema: ({ updateStudentBody }) => updateStudentBody,
    write: (api, body) => api.updateStudent(student.id, { ...body, date }),
    afterPending: true,
    onDone: onClose,
  });
  return (
    <FormSheet title={t('student.setNextPortion')} subtitle={student.name} form={form} onClose={onClose}>
      <Text colour="quiet">{t('student.restartHint')}</Text>
      <AyahField label={t('student.startsAt')} {...form.bind('start')} />
      <DirectionField {...form.bind('direction')} />
    </FormSheet>
  );
}

export function CorrectionSheet({ student, onClose }: StudentSheetProps) {
  const { t, format } = useText();
  const date = useToday();
  const id = useNewId();
  const signed = ({ sign, pages }: { sign: number; pages: string }) => {
    const amount = parseNumber(pages);
    return amount === null ? null : amount < 0 ? amount : sign * amount;
  };
  const form = useServerForm({
    initial: { sign: 1, pages: '', reason: '' },
    toBody: (values) => ({ id, date, pages: signed(values), reason: values.reason }),
    schema: ({ correctionBody }) => correctionBody,
    write: (api, body) => api.correctPosition(student.id, body),
    onDone: onClose,
  });
  const position = Math.max(0, student.standing.positionPages + (signed(form.values) ?? 0));
  const signs = [
    { value: 1, label: t('student.addPages') },
    { value: -1, label: t('student.takePages') },
  ];
  return (
    <FormSheet title={t('student.correct')} subtitle={student.name} form={form} onClose={onClose}>
      <Segmented label={t('student.correctionKind')} options={signs} {...form.bind('sign')} />
      <Field
        kind="decimal"
        label={t('units.pagesName')}
        hint={t('student.newPosition', { amount: format.amount('pages', position) })}
        {...form.bind('pages')}
      />
      <Field kind="lines" label={t('student.reason')} {...form.bind('reason')} />
    </FormSheet>
  );
}

/** Excuses the circle's meeting days in a range, leaving out any on which the student was already heard. */
export function ExcuseSheet({ student, circle, onClose }: StudentSheetProps) {
  const { t } = useText();
  const schedule = scheduleOf(circle, useDirectory().facility);
  const today = useToday();
  const [from, setFrom] = useState(addDays(today, 1));
  const [chosenEnd, setEnd] = useState(from);
  const save = useSaveMarks();

  const to = chosenEnd < from ? from : chosenEnd;
  const max = addDays(today, LIMITS.recordDays);
  const dates = daysFromTo(from, to).filter(
    (date) => meetsOn(schedule, date) && !heardOn(dayIn(student.history.days, date)),
  );
  const submit = () =>
    save.mutate(
      dates.map((date) => ({ studentId: student.id, date, status: 'excused' })),
      {
        onSuccess() {
          toast(t('attendance.saved'));
          onClose();
        },
      },
    );

  const footer = (
    <Button label={t('common.save')} disabled={dates.length === 0} busy={save.isPending} onPress={submit} />
  );
  return (
    <Sheet title={t('student.excuse')} subtitle={student.name} footer={footer} onClose={onClose}>
      <DateField label={t('calendar.from')} value={from} min={today} max={max} onChange={setFrom} />
      <DateField label={t('calendar.to')} value={to} min={from} max={max} onChange={setEnd} />
      <Notice text={t('student.excuseDays', { count: dates.length })} />
      <FailureNotice error={save.error} />
    </Sheet>
  );
}
