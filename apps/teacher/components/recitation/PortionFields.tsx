import { holdsIndex, indexOfAyah, tallyOn, toPages } from '@tasmee/rules';
import { memo } from 'react';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import type { Extent } from '@/services/turn/drafts';
import { amountProblem, withAmount, withStep, type Size } from '@/services/turn/extents';
import { ayahsIn } from '@/services/turn/figures';
import { isPrimer, type Task } from '@/services/turn/task';
import { Column, Inline, RoundButton, Text } from '../kit';
import { AmountStepper } from './AmountStepper';

interface Props {
  task: Task;
  extent: Extent | undefined;
  size: Size;
  /** Null while the part cannot be changed. */
  onExtent: ((extent: Extent | undefined) => void) | null;
  onPage: (() => void) | null;
}

/** The open part's ayahs and amount, which follow each other. */
export const PortionFields = memo(function PortionFields({ task, extent, size, onExtent, onPage }: Props) {
  const { t, format, problem } = useText();
  const words = useRecordText();
  const { student, date, part, turn, proposal } = task;
  const about = student.gender;
  const isLesson = part === 'lesson';
  const { range, pages } = size.portion ?? { range: null, pages: 0 };

  function title() {
    if (range) return words.range(range);
    if (!pages) return isLesson ? t('recitation.noLesson') : size.from ? words.ayah(size.from) : words.partName(part);
    if (!isPrimer(task)) return format.amount('pages', pages);
    const done = toPages(Math.max(0, tallyOn(student.history, date).units));
    return words.primerPages(done, pages, turn.course.level.sizePages);
  }

  function plan() {
    if (!isLesson) {
      if (!proposal.pages) return t('recitation.unplanned');
      return t('recitation.planned', { amount: words.reviewPages(proposal.pages) });
    }
    if (task.plannedPages === 0) return t(turn.course.reviewOnly ? 'circle.reviewOnly' : 'circle.completed', { about });
    return t('recitation.planned', { amount: words.amount({ ...turn.portion, pages: task.plannedPages }, task) });
  }

  const ayahs = ayahsIn(task, range);
  const weak = turn.weakPlaces.filter((place) => holdsIndex(ayahs, indexOfAyah(place))).length;
  // A typed amount is only aimed at: what counts is the weight of the ayahs that it came to.
  const credited = range && task.weighed && words.reviewPages(pages);
  const detail = format.line(
    range && words.pagesOf(range),
    extent && 'amount' in extent && credited,
    plan(),
    isLesson && !task.weighed && task.planType === 'verses' && pages > 0 && words.pages(pages, task),
    weak > 0 && t('recitation.weakPlaces', { count: weak }),
    isLesson && !size.from && !isPrimer(task) && t('recitation.endOfMushaf', { about }),
  );
  const heading = title();
  const fault = amountProblem(size.amount, task);
  const unit = t(`units.${task.planType}Name`).toLowerCase();

  return (
    <>
      <Inline>
        <Column fills gap={0}>
          {/* A range across two surahs breaks between them, and not before its last number. */}
          <Text variant="lead">{heading.length > 21 ? heading.replace(' – ', ' –\n') : heading}</Text>
          <Text variant="detail" colour="leadQuiet">
            {detail}
          </Text>
        </Column>
        {onPage && <RoundButton icon="book-open" label={t('recitation.openPage')} onPress={onPage} />}
      </Inline>
      {isLesson && turn.heldOn && !task.saved && (
        <Text variant="control">{t('recitation.heldOn', { day: format.dayName(turn.heldOn) })}</Text>
      )}
      {onExtent && (
        <AmountStepper
          label={
            isLesson ? t('recitation.amount', { unit }) : t('recitation.reviewPages', { name: words.partName(part) })
          }
          value={size.amount}
          error={fault && (fault === 'whole_verses' ? t('recitation.wholeVerses') : problem(fault))}
          onChange={(amount) => onExtent(withAmount(task, extent, amount))}
          onStep={(by) => onExtent(withStep(task, extent, by))}
        />
      )}
    </>
  );
});
