import {
  ayahsOfAll,
  FATIHAH,
  namedParts,
  nameOfPath,
  pathFor,
  pathKey,
  placeStudent,
  surahName,
  without,
  type NamedPart,
  type PlaceWish,
} from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { curriculumOf } from '@/services/records/judging';

/** Where a row of a class list puts its student, in words. */
export function usePlaceWords(student: PlaceWish) {
  const { t, format, locale } = useText();
  const words = useRecordText();
  const curriculum = curriculumOf(useDirectory());
  const placed = placeStudent(student, curriculum);
  if (!placed) return null;

  function partName(part: NamedPart) {
    if (part.kind === 'ayahs') return words.range(part.passage);
    const [first, last] = [part.first, part.last].map((each) => (part.kind === 'juz' ? each : surahName(each, locale)));
    return t(`roster.${part.kind}${first === last ? 'Alone' : 'Run'}`, { first, last });
  }

  // Every path opens with Al-Fatihah, which goes without saying unless it is part of juz 1.
  const known = ayahsOfAll(placed.cameWith);
  const parts = [known, without(known, FATIHAH)].map(namedParts).sort((a, b) => a.length - b.length)[0]!;
  const isUsual = pathKey(placed) === pathKey(pathFor({}, placed.start, curriculum));
  const order = t(`roster.${nameOfPath(placed) ?? 'listedOrder'}`, { juz: format.list(placed.juzOrder.map(String)) });
  const level = curriculum.levels.find(({ id }) => id === placed.levelId)!;
  return {
    level: level.name,
    start: !level.primer && words.ayah(placed.start),
    learning: format.line(
      parts.length > 0 && t('roster.knows', { parts: format.list(parts.map(partName)) }),
      !isUsual && order,
    ),
  };
}
