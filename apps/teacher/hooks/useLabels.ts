import type { Circle, Colleague } from '@tasmee/contract';
import { sharedNames } from '@tasmee/rules';
import { useMemo } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useText } from './useText';

/** Names for picking from a list. Namesakes get what tells them apart: an email, or a branch, teacher and number. */
export function useLabels() {
  const { format } = useText();
  const { staff, circles, branches } = useDirectory();
  return useMemo(() => {
    const teachers = new Map<string | null, string>(
      staff.map(({ id, name, email }: Colleague) => [id, email ? format.line(name, email) : name]),
    );
    const details: ((circle: Circle, index: number) => string | undefined)[] = [
      ({ branchId }) => branches.find(({ id }) => id === branchId)?.name,
      ({ teacherId }) => teachers.get(teacherId),
      (_, index) => `#${index + 1}`,
    ];
    const labelled = details.reduce(
      (list, detailOf) => {
        const isShared = sharedNames(list);
        return list.map(({ name }, index) => ({
          name: isShared(name) ? format.line(name, detailOf(circles[index]!, index)) : name,
        }));
      },
      circles.map(({ name }) => ({ name })),
    );
    const circleLabels = new Map(circles.map(({ id }, index) => [id, labelled[index]!.name]));
    return {
      /** Undefined for a teacher who has left. */
      teacher: (id: string | null) => teachers.get(id),
      circle: (id: string) => circleLabels.get(id) ?? '',
    };
  }, [staff, circles, branches, format]);
}
