import { nextAyah, parseNumber, type Ayah, type Path } from '@tasmee/rules';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { NO_TICKS, placeAgain, tryChange } from '@/services/records/placing';
import type { StudentFile } from '@/services/records/students';
import { Field, FormSheet, Segmented, Text } from '../kit';
import { AyahField } from '../mushaf/AyahField';
import { PathField } from '../mushaf/PathField';
import { PlaceSummary } from './PlaceSummary';
import { useStudentSave, useTrial } from './useStudentSave';

interface Props {
  student: StudentFile;
  onClose: () => void;
}

export function NextPortionSheet({ student, onClose }: Props) {
  const { t } = useText();
  const trial = useTrial();
  const save = useStudentSave(student.id);
  const initial = { start: null as Ayah | null, path: null as Path | null };
  const wishOf = ({ start, path }: typeof initial) => ({ start: start ?? undefined, ...path });
  const form = useForm({
    initial,
    toBody: wishOf,
    schema: ({ placeWish }) => placeWish,
    send(wish) {
      const { move } = placeAgain(student, wish, NO_TICKS, trial);
      return save(move && { type: 'move', ...move });
    },
    onDone: onClose,
  });
  const { after } = placeAgain(student, wishOf(form.values), NO_TICKS, trial);
  const { bookmark } = after.tally;
  return (
    <FormSheet title={t('student.setNextPortion')} subtitle={student.name} form={form} onClose={onClose}>
      <Text colour="quiet">{t('student.restartHint')}</Text>
      <AyahField
        {...form.bind('start')}
        label={t('student.startsAt')}
        value={form.values.start ?? nextAyah(after.tally, after.course)}
        falling={bookmark.direction === 'backward'}
      />
      <PathField {...form.bind('path')} value={bookmark} />
      <PlaceSummary after={after} before={student} />
    </FormSheet>
  );
}

function signedPages({ sign, pages }: { sign: number; pages: string }) {
  const amount = parseNumber(pages);
  return amount === null || amount < 0 ? amount : sign * amount;
}

export function CorrectionSheet({ student, onClose }: Props) {
  const { t, problem } = useText();
  const trial = useTrial();
  const save = useStudentSave(student.id);
  const form = useForm({
    initial: { sign: 1, pages: '', reason: '' },
    toBody: (values) => ({ pages: signedPages(values), reason: values.reason }),
    schema: ({ correctionBody }) => correctionBody,
    fieldOf: (code) => (code === 'below_zero' ? 'pages' : undefined),
    send: ({ pages, reason }) => save({ type: 'correction', pages, reason }),
    onDone: onClose,
  });
  const pages = signedPages(form.values);
  const after = pages ? tryChange(student, { type: 'correction', pages, reason: '' }, trial) : student;
  const refusal = typeof after === 'string' ? problem(after, { values: { name: student.name } }) : undefined;
  const signs = [
    { value: 1, label: t('student.addPages') },
    { value: -1, label: t('student.takePages') },
  ];
  return (
    <FormSheet title={t('student.correct')} subtitle={student.name} form={form} onClose={onClose}>
      <Segmented
        {...form.bind('sign')}
        label={t('student.correctionKind')}
        options={signs}
        onChange={(sign) => form.set({ sign, pages: form.values.pages })}
      />
      <Field kind="decimal" label={t('units.pagesName')} {...form.bind('pages')} error={refusal ?? form.errors.pages} />
      <Field kind="lines" label={t('student.reason')} {...form.bind('reason')} />
      <PlaceSummary after={typeof after === 'string' ? student : after} before={student} />
    </FormSheet>
  );
}
