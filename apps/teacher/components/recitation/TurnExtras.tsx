import { anyHearingOn, dayIn, heardOn, type Day } from '@tasmee/rules';
import { memo } from 'react';
import { useToday } from '@/hooks/data/useToday';
import { useRecordText } from '@/hooks/useRecordText';
import { useText } from '@/hooks/useText';
import { PARTS, recordOf, type Part } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import type { TurnDraft } from '@/services/turn/drafts';
import { isNoteTooLong } from '@/services/turn/saving';
import { Field, ExpandingRow, Row, RowGroup, SwitchRow } from '../kit';
import { Homework } from '../student/Homework';
import { PART_ICONS } from './partLooks';

interface Props extends Pick<TurnDraft, 'note' | 'praise'> {
  student: StudentFile;
  date: Day;
  /** Joined, so that the same parts are the same value. The others are not planned, and can be heard from here. */
  shownParts: string;
  onAmend: (changes: TurnDraft) => void;
  onPart: (part: Part) => void;
  /** Null while nothing is entered. */
  onDiscard: (() => void) | null;
}

/** What a turn needs now and then, below what it needs every time. */
export const TurnExtras = memo(function TurnExtras({
  student,
  date,
  shownParts,
  onAmend,
  onPart,
  onDiscard,
  ...entered
}: Props) {
  const { t, problem } = useText();
  const words = useRecordText();
  const today = useToday();
  const day = dayIn(student.history.days, date);
  const stored = heardOn(day);
  const note = entered.note ?? stored?.note ?? '';
  const locked = (recordOf(day, 'lesson')?.enteredOn ?? today) !== today;

  const rows = [
    ...PARTS.filter((part) => !shownParts.includes(part)).map((part) => (
      <Row key={part} icon={PART_ICONS[part]} title={words.partName(part)} onPress={() => onPart(part)} />
    )),
    !locked && (
      <ExpandingRow
        key="note"
        subject={student.id}
        icon="edit-3"
        title={t('recitation.note')}
        detail={note.slice(0, 80)}
      >
        <Field
          kind="lines"
          label={t('recitation.note')}
          value={note}
          error={isNoteTooLong(note) ? problem('note_length') : undefined}
          onChange={(text) => onAmend({ note: text })}
        />
      </ExpandingRow>
    ),
    !locked && (
      <SwitchRow
        key="praise"
        icon="award"
        title={t('recitation.praise')}
        detail={t('recitation.praiseLine')}
        value={entered.praise ?? stored?.praise ?? false}
        onChange={(praise) => onAmend({ praise })}
      />
    ),
    onDiscard && <Row key="discard" danger icon="trash-2" title={t('recitation.discardDraft')} onPress={onDiscard} />,
  ].filter(Boolean);

  return (
    <>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      {date === today && anyHearingOn(day) && <Homework student={student} />}
    </>
  );
});
