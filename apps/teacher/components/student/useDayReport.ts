import { attendanceOn, heardOn, isAway, rangesByDay, type Day } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { dayIn } from '@/services/store/unsent';

/** A student's latest day up to today, with the homework, as a short text for a parent. The teacher's note stays out. */
export function useDayReport(student: StudentFile, today: Day): () => string {
  const { t, format } = useText();
  const words = useRecordText();
  const { hijriOffset } = useDirectory().facility;
  return () => {
    const { name, gender: about, history, standing } = student;
    const day = history.days.filter((each) => each.date <= today && attendanceOn(each)).at(-1) ?? dayIn([], today);
    const status = attendanceOn(day)?.status;
    const heard = heardOn(day);
    const result = heard && words.result(heard, day, student, rangesByDay(history).get(day.date));
    const lines = [
      format.line(name, status && t(`attendance.${status}`, { about })),
      format.line(format.date(day.date), format.hijri(day.date, hijriOffset)),
      result
        ? t('student.shareLesson', { result: format.line(result.title, result.detail) })
        : !isAway(day) && t('recitation.notHeard', { about }),
      ...(result?.reviews ?? []),
      standing.plannedPages > 0 &&
        standing.nextPortion &&
        t('recitation.homework', { portion: words.portion(standing.nextPortion) }),
    ];
    return lines.filter(Boolean).join('\n');
  };
}
