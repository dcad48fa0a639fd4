import { managesStudents, mayEnrol, type Gender } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useLabels } from '@/hooks/useLabels';

/** The circles into which this teacher may put a student, as options. */
export function useHomes(gender: Gender) {
  const labels = useLabels();
  return useDirectory()
    .circles.filter(({ access, audience }) => managesStudents(access) && mayEnrol(audience, gender))
    .map(({ id }) => ({ value: id, label: labels.circle(id) }));
}
