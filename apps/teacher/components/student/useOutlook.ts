import type { Circle } from '@tasmee/contract';
import { cancelledDays, daysLeftAtPace, finishDate, leavesFrom, scheduleOf } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useCircleState } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import type { StudentFile } from '@/services/records/students';

/** A pace that would take decades says nothing. */
const MOST_DAYS = 5000;

/** What lies ahead of a student. One with no new lesson has no finish date, but for a hafiz's round. */
export function useOutlook({ history: { days }, standing, course }: StudentFile, circle: Circle) {
  const schedule = scheduleOf(circle, useDirectory().facility, cancelledDays(useCircleState(circle.id)));
  const today = useToday();
  const learns = !course.reviewOnly && !standing.hafiz && !standing.completed;
  const after = (count: number | false | null) =>
    count && count < MOST_DAYS ? finishDate(count, schedule, days, today) : null;
  const daysLeft = learns || standing.showsRound ? standing.daysLeft : 0;
  return {
    /** 0 where there are none to count. */
    daysLeft,
    onPlan: after(daysLeft),
    atPace: after(learns && daysLeftAtPace(standing.pagesLeft, days, schedule, today)),
    wholeQuran: after(learns && standing.quranDaysLeft),
    leaves: leavesFrom(days, schedule, today),
  };
}

export type Outlook = ReturnType<typeof useOutlook>;
