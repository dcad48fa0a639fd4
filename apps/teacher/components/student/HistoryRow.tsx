import {
  ayahsOfAll,
  MARK_KINDS,
  heardOn,
  type Adjustment,
  type AdjustmentKind,
  type StudentDay,
  type WordMark,
} from '@tasmee/rules';
import { StyleSheet } from 'react-native';
import { useDirectory } from '@/contexts/SessionContext';
import type { HistoryLine } from '@/hooks/data/useHistory';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { isolate } from '@/services/i18n/bidi';
import { PARTS, recordOf } from '@/services/records/lesson';
import { staffName } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { Column, Icon, Inline, Text, type IconName } from '../kit';
import { useMushafText } from '../mushaf/useMushafText';

const ICONS: Record<AdjustmentKind, IconName> = {
  promotion: 'award',
  correction: 'edit-2',
  portion: 'bookmark',
  memorised: 'check-circle',
  weak_page: 'refresh-cw',
};

type Details = (string | false | null | undefined)[];

function Entry({ icon, title, details }: { icon?: IconName; title?: string; details: Details }) {
  return (
    <Column gap={1}>
      {!!title && (
        <Inline gap={6}>
          {icon && <Icon name={icon} size={16} />}
          <Text variant="strong">{title}</Text>
        </Inline>
      )}
      {details.filter(Boolean).map((detail, index) => (
        <Text key={index} variant="detail">
          {detail}
        </Text>
      ))}
    </Column>
  );
}

function useAuthor() {
  const { t } = useText();
  const directory = useDirectory();
  return (teacherId: string) => staffName(directory, teacherId) ?? t('common.formerTeacher');
}

/** Each thing that the adjustment did, the weightiest first. */
function AdjustmentEntry({ adjustment, student }: { adjustment: Adjustment; student: StudentFile }) {
  const { t, format, locale } = useText();
  const words = useRecordText();
  const say = useMushafText();
  const nameOf = useAuthor();
  const { kind, pages, restart, add, remove, review, fromLevelName: from, toLevelName: to } = adjustment;
  const about = student.gender;
  const moved = !!from && !!to && (kind === 'promotion' || from !== to);
  const amount = format.amount('pages', Math.abs(pages));
  const [title = t('student.correct'), ...details] = [
    moved && t(kind === 'promotion' ? 'student.promotion' : 'student.levelChange', { from, to, about }),
    !moved && from === '' && !!to && t('student.placedOn', { to, about }),
    !moved && from !== '' && pages !== 0 && t(pages > 0 ? 'student.added' : 'student.takenOff', { amount }),
    add.length > 0 && t('student.markedMemorised', { parts: say.parts(ayahsOfAll(add)) }),
    remove.length > 0 && t('student.markedUnlearnt', { parts: say.parts(ayahsOfAll(remove)) }),
    restart && t('student.restart', { ayah: words.ayah(restart.from) }),
    kind === 'weak_page' &&
      (review ? t('student.reviewGiven', { portion: words.portion(review) }) : t('student.reviewTakenBack')),
  ].filter((each) => typeof each === 'string');
  const byline = format.line(restart && say.path(restart), t('student.by', { name: nameOf(adjustment.teacherId) }));
  return <Entry icon={ICONS[kind]} title={title} details={[...details, isolate(adjustment.reason, locale), byline]} />;
}

function DayEntries({ day, student }: { day: StudentDay; student: StudentFile }) {
  const { t, format, locale } = useText();
  const words = useRecordText();
  const nameOf = useAuthor();
  const { teacher } = useDirectory();

  const marked = (marks: readonly WordMark[]) =>
    MARK_KINDS.map((kind) => {
      const ayahs = [...new Set(marks.filter((mark) => mark.kind === kind).map(words.ayah))];
      return ayahs.length > 0 && `${t(`page.flag_${kind}`)}: ${format.list(ayahs)}`;
    });

  const note = heardOn(day)?.note;
  return (
    <>
      {PARTS.map((part) => {
        const record = recordOf(day, part);
        if (!record) return null;
        const { title, detail } = words.result(record, day, student);
        const other = record.teacherId !== teacher.id && t('recitation.heardBy', { name: nameOf(record.teacherId) });
        const line = format.line(part !== 'lesson' && words.partName(part), detail);
        return (
          <Entry
            key={part}
            icon={part === 'lesson' ? undefined : 'refresh-cw'}
            title={title}
            details={[line, ...marked(record.marks), other]}
          />
        );
      })}
      {!!note && <Entry details={[isolate(note, locale)]} />}
    </>
  );
}

export function HistoryRow({ line, student }: { line: HistoryLine; student: StudentFile }) {
  const { format } = useText();
  const { hijriOffset } = useDirectory().facility;
  return (
    <Column gap={4} style={styles.row}>
      <Text variant="detail" colour="quiet">
        {format.line(format.date(line.date), format.hijri(line.date, hijriOffset))}
      </Text>
      {'day' in line ? (
        <DayEntries day={line.day} student={student} />
      ) : (
        <AdjustmentEntry adjustment={line.adjustment} student={student} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
