import type { Day } from '@tasmee/rules';
import { useAccount } from '@/contexts/SessionContext';
import { useSaveRecitation } from '@/hooks/data/useSaves';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { notificationsAreOn } from '@/services/push';
import type { Draft, Lesson } from '@/services/records/lesson';
import { reviewsOf } from '@/services/records/review';
import type { RecitationChange } from '@/services/records/save';
import { readStudent, type StudentFile } from '@/services/records/students';
import { toast } from '../kit';

/** Saves or removes a day's recitation, then shows the homework and offers to undo. */
export function useLessonSave(student: StudentFile, date: Day, lesson: Lesson) {
  const { t, failure } = useText();
  const words = useRecordText();
  const account = useAccount();
  const store = useSaveRecitation();
  const { saved, planType, weighed, plannedPages, mistakePenalty, hesitationPenalty } = lesson;
  const { id: studentId, name } = student;

  async function put(change: RecitationChange, report: () => Promise<string> | string) {
    await store(change);
    const before = saved ? { ...saved, studentId, date } : { ...change, deleted: true };
    const undo = () =>
      void store(before).then(
        () => toast(t('recitation.undone', { name })),
        (error: unknown) => toast(failure(error), { failed: true }),
      );
    toast(await report(), { action: { label: t('common.undo'), onPress: undo } });
  }

  async function savedWithHomework(praised: boolean) {
    const portion = student.reviewOnly ? null : (await readStudent(account.store, studentId))?.standing.nextPortion;
    const homework = portion ? t('recitation.homework', { portion: words.range(portion) }) : '';
    const notice = praised && !(await notificationsAreOn(account)) ? `\n${t('chat.praiseInChatOnly')}` : '';
    return `${t('recitation.savedFor', { name })} ${homework}`.trim() + notice;
  }

  return {
    save(draft: Draft, achievedPages: number) {
      const { mistakes, hesitations, note, praise, repeat, unprepared, range } = draft;
      const seen = { planType, weighed, plannedPages, mistakePenalty, hesitationPenalty };
      const heard = { achievedPages, mistakes, hesitations, note: note.trim(), praise, repeat, unprepared, ...range };
      return put({ studentId, date, ...seen, ...heard, reviews: reviewsOf(draft.reviews) }, () =>
        savedWithHomework(praise),
      );
    },
    remove: () => put({ ...saved!, studentId, date, deleted: true }, () => t('recitation.removed', { name })),
  };
}
