import {
  isAway,
  LIMITS,
  qualityGrade,
  quantityPct,
  REVIEW_KINDS,
  showsQuality,
  showsQuantity,
  type Day,
} from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useDraft } from '@/hooks/useDraft';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { percent } from '@/services/i18n/format';
import {
  asUnprepared,
  isFarOverPlan,
  openingDraft,
  triedAgain,
  withMore,
  type Draft,
  type Lesson,
} from '@/services/records/lesson';
import { reviewPages, reviewsOf } from '@/services/records/review';
import { draftKey } from '@/services/records/save';
import type { StudentFile } from '@/services/records/students';
import { dayIn } from '@/services/store/unsent';
import {
  Button,
  confirm,
  Field,
  Fold,
  goBack,
  Inline,
  Notice,
  Page,
  RowGroup,
  SwitchRow,
  type PageProps,
} from '../kit';
import { AwayNotice, SavedNotice } from './LessonNotices';
import { PortionCard } from './PortionCard';
import { ReviewFold } from './ReviewFold';
import { SlipCounters } from './SlipCounters';
import { useLessonSave } from './useLessonSave';
import { useTurn } from './useTurn';

interface Props {
  student: StudentFile;
  date: Day;
  lesson: Lesson;
  heading: Omit<PageProps, 'children'>;
  /** Moves on to whoever is next. */
  onNext: () => void;
  /** Keeps the form as it is while a save is written. It is let go by moving on, or here if the save fails. */
  onHold: (held: boolean) => void;
}

export function LessonForm({ student, date, lesson, heading, onNext, onHold }: Props) {
  const { t, format, problem, failure } = useText();
  const { gradingMode } = useDirectory().facility;
  const { stopped, setStopped, once, guard } = useTurn(student.id);
  const kept = useDraft<Draft>(draftKey(student.id, date), (error) => setStopped(failure(error)));
  const record = useLessonSave(student, date, lesson);

  const day = dayIn(student.history.days, date);
  const away = isAway(day);
  // A recitation that the server refused opens as it was entered, so that it can be fixed.
  const refused = student.unsent.find(
    (entry) => entry.kind === 'recitation' && entry.date === date && entry.delivery.state === 'refused',
  );
  const draft =
    kept.draft ?? openingDraft(student, date, lesson, refused?.kind === 'recitation' ? refused.record : lesson.saved);
  const noteProblem = [...draft.note].length > LIMITS.noteLength ? problem('note_length') : undefined;

  function change(next: Draft) {
    setStopped(null);
    kept.change(next);
  }

  const amend = useSteady((changes: Partial<Draft>) => change({ ...draft, ...changes }));
  const setPraise = useSteady((praise: boolean) => amend({ praise }));

  const finish = (work: () => Promise<void>, then: () => void) =>
    once(() => {
      onHold(true);
      return kept.settle(work);
    }, then).catch((error: unknown) => {
      onHold(false);
      setStopped(failure(error));
    });

  async function save(entered: Draft, then: () => void) {
    const { pages, reviews } = entered;
    if (pages === null || noteProblem || reviews.some((review) => reviewPages(review) === null)) {
      return setStopped(noteProblem ?? t('common.checkFields'));
    }
    if (pages === 0 && !entered.unprepared && reviewsOf(reviews).length === 0 && !entered.note.trim()) {
      return setStopped(t('recitation.nothingEntered', { about: student.gender }));
    }
    if (isFarOverPlan(pages, lesson) && pages !== lesson.saved?.achievedPages) {
      const title = t('recitation.muchTitle', { amount: format.amount('pages', pages) });
      if (!(await confirm(title, undefined, t('recitation.muchAction')))) return;
    }
    await finish(() => record.save(entered, pages), then);
  }

  async function remove() {
    if (await confirm(t('recitation.removeTitle'), undefined, t('recitation.remove'), 'danger'))
      await finish(record.remove, goBack);
  }

  const quantity = draft.pages === null ? null : quantityPct(draft.pages, lesson.plannedPages);
  const figures = [
    ...(showsQuality(gradingMode)
      ? [{ label: t('recitation.grade'), value: draft.pages ? String(qualityGrade(draft, lesson)) : '—' }]
      : []),
    ...(showsQuantity(gradingMode)
      ? [{ label: t('recitation.quantity'), value: quantity === null ? '—' : percent(quantity) }]
      : []),
  ];
  const parts = { student, date, lesson, draft, onChange: change };
  const reviewFolds = REVIEW_KINDS.map((kind) => <ReviewFold key={kind} kind={kind} {...parts} />);
  const opensOnReview = lesson.plannedPages === 0;

  const footer = (
    <>
      {stopped && <Notice tone="bad" text={stopped} />}
      <Inline style={guard}>
        <Button fills kind="soft" label={t('common.save')} disabled={away} onPress={() => void save(draft, goBack)} />
        <Button fills label={t('recitation.saveAndNext')} disabled={away} onPress={() => void save(draft, onNext)} />
      </Inline>
    </>
  );
  return (
    <Page {...heading} footer={footer} subject={student.id}>
      {away && day.mark && <AwayNotice student={student} date={date} mark={day.mark} />}
      {lesson.saved && (
        <SavedNotice student={student} day={day} saved={lesson.saved}>
          <Button
            compact
            kind="outline"
            label={t('recitation.tryAgain')}
            onPress={() => change(triedAgain(draft, lesson))}
          />
          {!draft.repeat && !draft.unprepared && (
            <Button
              compact
              kind="outline"
              label={t('recitation.addMore')}
              onPress={() => change(withMore(draft, student.dailyAmount, lesson))}
            />
          )}
          <Button compact kind="outline" label={t('recitation.remove')} onPress={() => void remove()} />
        </SavedNotice>
      )}
      <PortionCard {...parts} />
      {opensOnReview && <RowGroup>{reviewFolds}</RowGroup>}
      {(!opensOnReview || draft.pages !== 0) && <SlipCounters slips={draft} figures={figures} onChange={amend} />}
      <Inline wraps style={guard}>
        <Button
          compact
          fills
          kind="soft"
          icon="repeat"
          label={t('recitation.repeat')}
          disabled={away || !draft.pages}
          onPress={() => void save({ ...draft, repeat: true }, onNext)}
        />
        <Button
          compact
          fills
          kind="soft"
          label={t('recitation.unprepared', { about: student.gender })}
          disabled={away}
          onPress={() => void save(asUnprepared(draft), onNext)}
        />
        <Button compact fills kind="soft" icon="skip-forward" label={t('recitation.skip')} onPress={onNext} />
      </Inline>
      <RowGroup>
        {!opensOnReview && reviewFolds}
        <Fold subject={student.id} icon="edit-3" title={t('recitation.note')} detail={draft.note.slice(0, 80)}>
          <Field
            kind="lines"
            label={t('recitation.note')}
            value={draft.note}
            error={noteProblem}
            onChange={(note) => amend({ note })}
          />
        </Fold>
        <SwitchRow
          icon="award"
          title={t('recitation.praise')}
          detail={t('recitation.praiseLine')}
          value={draft.praise}
          onChange={setPraise}
        />
      </RowGroup>
    </Page>
  );
}
