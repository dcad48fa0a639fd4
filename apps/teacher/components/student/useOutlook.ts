import type { Circle } from '@tasmee/contract';
import { daysLeftAtPace, finishDate, scheduleOf, type Day } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import type { StudentFile } from '@/services/records/students';
import { dayIn } from '@/services/store/unsent';

/** When the level will be finished on plan, and at the student's real pace. Neither, on review only. */
export function useOutlook(
  { history, standing, reviewOnly }: StudentFile,
  circle: Circle,
): Record<'onPlan' | 'atPace', Day | null> {
  const schedule = scheduleOf(circle, useDirectory().facility);
  const today = useToday();
  const finishAfter = (days: number | null) =>
    days && !reviewOnly ? finishDate(days, schedule, dayIn(history.days, today)) : null;
  const atPace = daysLeftAtPace(standing.pagesLeft, history.days, schedule, today);
  // A pace that would take decades says nothing.
  return { onPlan: finishAfter(standing.daysLeft), atPace: finishAfter(atPace && atPace < 5000 ? atPace : null) };
}
