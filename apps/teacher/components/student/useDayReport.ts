import { attendanceOn, blankDay, isAway, type Day } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { recordOf } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';

/** A student's latest day up to today, with the homework, as a short text for a parent. The teacher's note stays out. */
export function useDayReport(student: StudentFile, today: Day): () => string {
  const { t, format } = useText();
  const words = useRecordText();
  const { hijriOffset } = useDirectory().facility;
  return () => {
    const { name, gender: about, history } = student;
    const day = history.days.findLast((each) => each.date <= today && attendanceOn(each)) ?? blankDay(today);
    const status = attendanceOn(day)?.status;
    const lesson = recordOf(day, 'lesson');
    const result = lesson && words.result(lesson, day, student);
    const reviews = words.reviews(day, student);
    const lines = [
      format.line(name, status && t(`attendance.${status}`, { about })),
      format.line(format.date(day.date), format.hijri(day.date, hijriOffset)),
      result && t('student.shareLesson', { result: format.line(result.title, result.detail) }),
      ...reviews,
      !result && reviews.length === 0 && !isAway(day) && t('recitation.notHeard', { about }),
      ...words
        .homework(student)
        .map(({ part, portion }) =>
          t('recitation.homework', {
            portion: part === 'lesson' ? portion : format.line(words.partName(part), portion),
          }),
        ),
    ];
    return lines.filter(Boolean).join('\n');
  };
}
