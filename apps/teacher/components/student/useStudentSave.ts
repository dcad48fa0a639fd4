import { useMutation } from '@tanstack/react-query';
import type { EditChange, EnrolChange, PositionChange } from '@tasmee/rules';
import { randomUUID } from 'expo-crypto';
import { useSaver } from '@/hooks/data/useSaves';
import { useJudging } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import type { SaveOptions } from '@/services/records/save';
import { useAction } from '../shell/useAction';

type Bare<Each> = Each extends unknown ? Omit<Each, 'studentId' | 'date' | 'editedAt' | 'id'> : never;
type BareChange = Bare<EnrolChange | EditChange | PositionChange>;

/** Saves changes to one student as of today, offline too. Those that are missing are left out. */
export function useStudentSave(studentId: string, options?: SaveOptions) {
  const save = useSaver();
  const key = { studentId, date: useToday() };
  const keyed = (change: BareChange) =>
    change.type === 'enrol' || change.type === 'edit' ? { ...change, ...key } : { ...change, ...key, id: randomUUID() };
  return (...changes: (BareChange | false | null | undefined)[]) =>
    save(
      changes.flatMap((change) => (change ? keyed(change) : [])),
      options,
    );
}

/** The same for a change of one tap. */
export function useStudentAction(studentId: string) {
  const save = useStudentSave(studentId);
  return useAction(useMutation({ mutationFn: (change: BareChange) => save(change) }));
}

/** What a change is tried against before it is saved. */
export const useTrial = () => ({ judging: useJudging(), date: useToday() });
