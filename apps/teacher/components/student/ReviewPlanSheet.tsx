import {
  genderOfAll,
  isSameValue,
  lessonsInRound,
  LIMITS,
  NO_REVIEW,
  suggestedReviewPlan,
  type ReviewKind,
  type ReviewPlan,
} from '@tasmee/rules';
import { useSaver } from '@/hooks/data/useSaves';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Button, Column, Field, FormSheet, Inline, Notice, Segmented, Segments, Text } from '../kit';
import { amountOf, pagesOfAmount, REVIEW_UNITS, type ReviewAmount } from './reviewAmounts';

interface AmountProps {
  kind: ReviewKind;
  value: ReviewAmount;
  onChange: (amount: ReviewAmount) => void;
  error?: string;
}

function AmountField({ kind, value, onChange, error }: AmountProps) {
  const { t } = useText();
  const name = t(`recitation.${kind}`);
  return (
    <Column gap={8}>
      <Field
        kind="decimal"
        label={name}
        error={error}
        value={value.typed}
        onChange={(typed) => onChange({ ...value, typed })}
      />
      <Segments
        label={t('student.unitOf', { name })}
        options={REVIEW_UNITS.map((unit) => ({
          value: unit,
          label: t(unit === 'pages' ? 'units.pagesName' : `mushaf.${unit}Name`),
        }))}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
      <Text variant="detail" colour="quiet">
        {t(`student.${kind}Line`)}
      </Text>
    </Column>
  );
}

const suggestionFor = ({ tally, course }: StudentFile) => suggestedReviewPlan(tally, course.dailyPages);

const amountsOf = ({ recentPages, olderPages }: ReviewPlan) => ({
  recentPages: amountOf(recentPages),
  olderPages: amountOf(olderPages),
});

const planOf = ({ recentPages, olderPages }: ReturnType<typeof amountsOf>) => ({
  recentPages: pagesOfAmount(recentPages),
  olderPages: pagesOfAmount(olderPages),
});

/** Under a quarter of a page is a number that is still being typed. */
const previewed = (pages: number | null) => (pages && pages >= 0.25 ? Math.min(pages, LIMITS.pages) : 0);

/** One student's review plan, or a whole circle's. It opens on the plan that they share, or else on a suggestion. */
export function ReviewPlanSheet({ students, onClose }: { students: StudentFile[]; onClose: () => void }) {
  const { t } = useText();
  const date = useToday();
  const save = useSaver();
  const [first] = students;
  const isOne = students.length === 1;
  const suggestion = first ? suggestionFor(first) : NO_REVIEW;
  const current = first?.reviewPlan ?? NO_REVIEW;
  const isShared = !isSameValue(current, NO_REVIEW) && students.every((each) => isSameValue(each.reviewPlan, current));

  const form = useForm({
    initial: { suitsEach: !isOne && !isShared, ...amountsOf(isShared ? current : suggestion) },
    toBody: (values) => (values.suitsEach ? NO_REVIEW : planOf(values)),
    schema: ({ reviewPlan }) => reviewPlan,
    send: (plan): Promise<void> =>
      save(
        students.flatMap((student) => {
          const reviewPlan = form.values.suitsEach ? suggestionFor(student) : plan;
          if (isSameValue(reviewPlan, student.reviewPlan)) return [];
          return { type: 'edit' as const, studentId: student.id, date, reviewPlan };
        }),
      ),
    onDone: onClose,
  });

  const { suitsEach } = form.values;
  const typed = planOf(form.values);
  const plan = { recentPages: previewed(typed.recentPages), olderPages: previewed(typed.olderPages) };
  const lessons = students
    .map((student) => lessonsInRound(student.tally, suitsEach ? suggestionFor(student) : plan))
    .filter((count) => count > 0);
  const [least, most] = [Math.min(...lessons), Math.max(...lessons)];
  const round = least === most ? t('student.roundTakes', { count: most }) : t('student.roundsTake', { least, most });
  const isSuggested = isOne && isSameValue(plan, suggestion);

  const subtitle = isOne ? first!.name : t('units.students', { count: students.length, about: genderOfAll(students) });
  const ways = [
    { value: true, label: t('student.planEach') },
    { value: false, label: t('student.planSame') },
  ];
  return (
    <FormSheet title={t('student.reviewPlan')} subtitle={subtitle} form={form} onClose={onClose}>
      {!isOne && (
        <Segmented
          label={t('student.planFor')}
          hint={suitsEach && t('student.planEachLine')}
          options={ways}
          {...form.bind('suitsEach')}
        />
      )}
      {!suitsEach && (
        <>
          <AmountField kind="recent" {...form.bind('recentPages')} />
          <AmountField kind="older" {...form.bind('olderPages')} />
        </>
      )}
      {lessons.length > 0 && <Notice tone="calm" icon="refresh-cw" text={round} />}
      {isSuggested && <Notice icon="star" text={t('student.suggested')} />}
      <Inline wraps>
        {isOne && !isSuggested && (
          <Button
            compact
            fills
            kind="soft"
            label={t('student.useSuggested')}
            onPress={() => form.set(amountsOf(suggestion))}
          />
        )}
        <Button
          compact
          fills
          kind="soft"
          label={t('student.dropReview')}
          onPress={() => form.set({ suitsEach: false, ...amountsOf(NO_REVIEW) })}
        />
      </Inline>
    </FormSheet>
  );
}
