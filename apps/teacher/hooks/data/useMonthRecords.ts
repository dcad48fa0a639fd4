import { useMutation } from '@tanstack/react-query';
import { cancelledDays, discountCancelled, type Day, type Period, type StudentDay } from '@tasmee/rules';
import { api } from '@/services/api';
import type { StudentFile } from '@/services/records/students';
import { withoutListedReviews } from '@/services/sync/pull';
import { useCircleState } from './useStudents';

export interface MonthRecords {
  student: StudentFile;
  /** Oldest first, as the circle's statistics count them. */
  days: readonly StudentDay[];
  cancelled: readonly Day[];
}

/** Students' days in one month. The server is asked only for a month that is older than what the phone holds. */
export function useMonthRecords(circleId: string) {
  const circleState = useCircleState(circleId);
  return useMutation({
    async mutationFn({ students, from, to }: Period & { students: StudentFile[] }): Promise<MonthRecords[]> {
      const isHeld = students.every(({ history }) => history.baseline.before <= from);
      const older = isHeld ? null : await api.readCircleMonth(circleId, { to });
      const known = new Set(circleState.cancellations.map(({ date }) => date));
      const cancelled = [...cancelledDays(circleState), ...(older?.cancelled.filter((date) => !known.has(date)) ?? [])];
      return students.map((student) => {
        const held = student.history.baseline.before;
        const fetched = older?.students.find(({ id }) => id === student.id)?.days.map(withoutListedReviews) ?? [];
        const days = [
          ...fetched.filter(({ date }) => date < held),
          ...student.history.days.filter(({ date }) => date >= held),
        ];
        return {
          student,
          cancelled,
          days: discountCancelled(
            days.filter(({ date }) => from <= date && date <= to),
            cancelled,
          ),
        };
      });
    },
  });
}
