import { rangeOf, type Day } from '@tasmee/rules';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { turnOf, type Part } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';

/** A part that a student owes, in one line. */
export function useOwedText(): (student: StudentFile, date: Day, part: Part) => string {
  const { t } = useText();
  const words = useRecordText();
  return (student, date, part) => {
    const { portion, reviews } = turnOf(student, date);
    if (part === 'lesson') return portion.range ? words.portion(portion.range) : words.partName(part);
    const range = reviews[part] && rangeOf(reviews[part]);
    return range ? `${t(`recitation.short_${part}`)}: ${words.range(range)}` : t('recitation.review');
  };
}
