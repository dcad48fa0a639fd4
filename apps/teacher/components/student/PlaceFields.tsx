import { nextAyah, parseNumber, type Path } from '@tasmee/rules';
import { useState } from 'react';
import { useJudging } from '@/hooks/data/useStudents';
import type { Form } from '@/hooks/useForm';
import { useText, type Wording } from '@/hooks/useText';
import type { Prospect } from '@/services/records/placing';
import { Button, confirm, Field } from '../kit';
import { AyahField } from '../mushaf/AyahField';
import { PathField } from '../mushaf/PathField';
import { MemorisedSheet } from './MemorisedSheet';
import { PlaceSummary } from './PlaceSummary';
import { LevelSelect } from './StudentFields';
import { countsPages, firstLevelOn, type StudentValues } from './studentValues';

interface Props {
  form: Form<StudentValues>;
  asksPages: boolean;
  /** Null while no level in use is chosen. */
  prospectOf: (values: StudentValues) => Prospect | null;
  /** A student who is being edited. */
  before?: Prospect;
}

/** Level, start and order. Each shows what follows from the others, so they cannot disagree. */
export function PlaceFields({ form, asksPages, prospectOf, before }: Props) {
  const { t } = useText();
  const { curriculum } = useJudging();
  const [ticking, setTicking] = useState(false);
  const { values } = form;
  const after = prospectOf(values);

  function pickLevel(levelId: string | null) {
    const isPrimer = curriculum.levels.some(({ id, primer }) => id === levelId && primer);
    form.set({ levelId, start: countsPages(levelId, curriculum) && !isPrimer ? values.start : null });
  }

  const level = <LevelSelect {...form.bind('levelId')} value={after?.level.id ?? null} onChange={pickLevel} />;
  if (!after) return level;

  const { tally, course } = after;
  // A beginner stays one: the last juz of one order is the first of another.
  const isBeginner = !before && !asksPages && values.levelId === firstLevelOn(tally.bookmark, curriculum);
  const pickPath = (path: Path) => form.set({ path, ...(isBeginner && { levelId: firstLevelOn(path, curriculum) }) });
  return (
    <>
      {level}
      {asksPages && <Field kind="decimal" label={t('student.pagesDone')} {...form.bind('positionPages')} />}
      {!after.level.primer && (
        <AyahField
          {...form.bind('start')}
          label={t('student.start')}
          hint={t('student.startHint')}
          value={nextAyah(tally, course)}
          falling={tally.bookmark.direction === 'backward'}
        />
      )}
      <PathField value={tally.bookmark} onChange={pickPath} />
      <PlaceSummary after={after} before={before}>
        <Button
          compact
          kind="outline"
          icon="grid"
          label={t(before ? 'student.editMemorised' : 'student.knowsOthers')}
          onPress={() => setTicking(true)}
        />
      </PlaceSummary>
      {ticking && (
        <MemorisedSheet
          subtitle={values.name}
          opening={values.ticks}
          prospectWith={(ticks) => prospectOf({ ...values, ticks }) ?? after}
          doneLabel={t('mushaf.done')}
          onDone={(ticks) => {
            form.set({ ticks });
            setTicking(false);
          }}
          onClose={() => setTicking(false)}
        />
      )}
    </>
  );
}

/** Asks about more pages done than the level has, which is more often a slip than a carry-over. */
export async function pagesAreMeant({ t, format }: Wording, typed: string, after: Prospect | null): Promise<boolean> {
  const pages = parseNumber(typed) ?? 0;
  if (!after || pages <= after.standing.levelPages) return true;
  return confirm(
    t('student.overLevelTitle', { amount: format.amount('pages', pages) }),
    t('student.overLevelText', { level: after.level.name, size: format.amount('pages', after.standing.levelPages) }),
    t('recitation.muchAction'),
  );
}
