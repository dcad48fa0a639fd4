import { quantityPct, showsQuality, showsQuantity } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import type { Task } from '@/services/turn/task';

/** What a part comes to so far, by the facility's grading mode. `word` stands beside the figure. */
export function useLiveFigures({ part, plannedPages, proposal }: Task, grade: number | null, pages = 0) {
  const { t } = useText();
  const words = useRecordText();
  const { gradingMode } = useDirectory().facility;
  const quantity = quantityPct(pages, part === 'lesson' ? plannedPages : proposal.pages);
  const [graded, measured] = [t('recitation.grade'), t('recitation.quantity')];
  return [
    ...(showsQuality(gradingMode)
      ? [{ name: graded, value: String(grade ?? '—'), word: grade === null ? graded : words.band(grade) }]
      : []),
    ...(showsQuantity(gradingMode)
      ? [{ name: measured, value: quantity === null ? '—' : percent(quantity), word: measured }]
      : []),
  ];
}
