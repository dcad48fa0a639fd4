import { spokenAmount } from '@tasmee/rules';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import type { Prospect } from '@/services/records/placing';
import { useMushafText } from '../mushaf/useMushafText';

/** Where a student stands, in words. */
export function usePlaceText() {
  const { t, format } = useText();
  const words = useRecordText();
  const say = useMushafText();

  const known = ({ tally: { memorised } }: Pick<Prospect, 'tally'>) =>
    memorised.length > 0 ? t('student.hasMemorised', { parts: say.parts(memorised) }) : t('student.nothingMemorised');

  const portion = (prospect: Prospect) => words.homework(prospect).find(({ part }) => part === 'lesson')?.portion;

  const level = ({ level, standing }: Prospect) =>
    standing.showsRound ? level.name : format.list([level.name, percent(standing.progressPct)]);

  return {
    known,
    portion,
    level,

    /** "Has memorised juz 30 and Al-Mulk · next Al-Qalam 1–15 · Juz 29, 12%" */
    placement(prospect: Prospect) {
      const next = portion(prospect);
      return format.line(known(prospect), next && t('student.next', { portion: next }), level(prospect));
    },

    /** "12 of 20 pages", with what lies beyond the level told apart. A primer has the page that is next. */
    position({ level, standing: { positionPages, levelPages, pagesLeft, canPromote, hafiz } }: Prospect) {
      if (level.primer && pagesLeft > 0) return words.primerPages(positionPages, 0, levelPages);
      const size = spokenAmount('pages', levelPages);
      const done = pagesLeft > 0 ? Math.min(spokenAmount('pages', positionPages), size - 0.1) : size;
      const beyond =
        canPromote && !hafiz && positionPages > levelPages && words.reviewPages(positionPages - levelPages);
      return format.line(
        t('student.position', { done: Number(done.toFixed(2)), size: format.amount('pages', size) }),
        beyond && t('student.carriesOver', { amount: beyond }),
      );
    },
  };
}
