import type { Circle, RosterResult } from '@tasmee/contract';
import { genderOfAll, type Gender } from '@tasmee/rules';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import {
  Button,
  Column,
  LeaveGuard,
  List,
  mayDiscard,
  Notice,
  ScreenFrame,
  Row,
  Section,
  Sheet,
  Submit,
  Text,
  toast,
  useLeaving,
  NothingToShow,
} from '../kit';
import { AyahSheet } from '../mushaf/AyahSheet';
import { CandidateRow } from './CandidateRow';
import { ListDefaults } from './ListDefaults';
import { isToAdd, useEnrolment, type Candidate } from './useEnrolment';

const SKIPS_SHOWN = 3;

/** The first few skipped rows, and the rest a tap away. */
function SkippedRows({ skipped }: Pick<RosterResult, 'skipped'>) {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const title = t('roster.skipped', { count: skipped.length });
  const lines = skipped.slice(0, SKIPS_SHOWN).map(({ row, message }) => `${t('roster.row', { row })}: ${message}`);
  return (
    <>
      <Notice tone="warn" text={[title, ...lines].join('\n')}>
        {skipped.length > SKIPS_SHOWN && (
          <Button compact kind="outline" label={t('roster.showAll')} onPress={() => setOpen(true)} />
        )}
      </Notice>
      {open && (
        <Sheet isList title={title} onClose={() => setOpen(false)}>
          <List
            data={skipped}
            keyExtractor={({ row }) => String(row)}
            renderItem={({ item: { row, message } }) => <Row title={t('roster.row', { row })} detail={message} />}
          />
        </Sheet>
      )}
    </>
  );
}

interface Props {
  circle: Circle;
  /** How to speak of those whose gender is not yet chosen. */
  assumed: Gender;
  list: RosterResult;
  onBack: () => void;
}

export function ListPreview({ circle, assumed, list, onBack }: Props) {
  const { t, format } = useText();
  const leaving = useLeaving();
  const [placing, setPlacing] = useState<Candidate | null>(null);
  const genderOf = (students: { gender?: Gender }[]) =>
    students.length > 0 ? genderOfAll(students.map(({ gender = assumed }) => ({ gender }))) : assumed;
  const { form, candidates, setStart, toggle, dirty } = useEnrolment(circle, list, (added) => {
    toast(t('roster.added', { count: added.length, about: genderOf(added) }));
    leaving.leave();
  });
  const chosen = candidates.filter(isToAdd);
  const about = genderOf(chosen);
  const doubted = candidates.filter((each) => !each.leftOut && (each.warning || each.lacksUnit)).length;
  const back = async () => (!dirty || (await mayDiscard(t))) && onBack();

  const header = (
    <Column gap={16}>
      <Button compact kind="soft" icon="edit-2" label={t('roster.anotherList')} onPress={() => void back()} />
      {!!list.sheet && <Notice text={t('roster.sheet', { sheet: list.sheet })} />}
      {!!list.unread?.length && (
        <Notice tone="warn" text={t('roster.unread', { names: format.line(...list.unread) })} />
      )}
      {doubted > 0 && <Notice tone="warn" text={t('roster.doubted', { count: doubted })} />}
      {list.skipped.length > 0 && <SkippedRows skipped={list.skipped} />}
      <ListDefaults circle={circle} listed={list.students} form={form} />
      {candidates.length > 0 && (
        <Section title={t('roster.toAdd', { about })}>
          <Text variant="detail" colour="quiet">
            {t('roster.startHint')}
          </Text>
        </Section>
      )}
    </Column>
  );
  return (
    <ScreenFrame
      isList
      title={t('roster.preview')}
      subtitle={circle.name}
      footer={chosen.length > 0 && <Submit form={form} label={t('roster.add', { count: chosen.length, about })} />}
    >
      <LeaveGuard dirty={candidates.length > 0} leaving={leaving} />
      <List
        data={candidates}
        keyExtractor={({ row }) => String(row)}
        ListHeaderComponent={header}
        ListEmptyComponent={<NothingToShow icon="users" text={t('roster.nobody')} />}
        renderItem={({ item }) => (
          <CandidateRow student={item} onStart={() => setPlacing(item)} onToggle={() => toggle(item.row)} />
        )}
      />
      {placing && (
        <AyahSheet
          title={t('roster.startOf', { name: placing.name })}
          value={placing.start ?? null}
          onPick={(start) => setStart(placing.row, start)}
          onClose={() => setPlacing(null)}
        />
      )}
    </ScreenFrame>
  );
}
