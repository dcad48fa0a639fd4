import { ayahsOfAll, FATIHAH, holdsAll, pathFor, pathKey, placeStudent, type PlaceWish } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { curriculumOf } from '@/services/records/judging';
import { useMushafText } from '../mushaf/useMushafText';

/** Where a row of a class list puts its student, in words. */
export function usePlaceWords(student: PlaceWish) {
  const { t, format } = useText();
  const words = useRecordText();
  const mushaf = useMushafText();
  const curriculum = curriculumOf(useDirectory());
  const placed = placeStudent(student, curriculum);
  if (!placed) return null;

  const known = ayahsOfAll(placed.cameWith);
  const isUsual = pathKey(placed) === pathKey(pathFor({}, placed.start, curriculum));
  const level = curriculum.levels.find(({ id }) => id === placed.levelId)!;
  return {
    level: level.name,
    start: !level.primer && words.ayah(placed.start),
    learning: format.line(
      !holdsAll(FATIHAH, known) && t('student.hasMemorised', { parts: mushaf.parts(known) }),
      !isUsual && mushaf.path(placed),
    ),
  };
}
