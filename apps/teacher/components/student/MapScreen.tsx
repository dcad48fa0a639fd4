import type { Circle } from '@tasmee/contract';
import { managesStudents, pageMap } from '@tasmee/rules';
import { useMemo, useState } from 'react';
import { useToday } from '@/hooks/data/useToday';
import { useText } from '@/hooks/useText';
import { placeAgain, type Ticks } from '@/services/records/placing';
import type { StudentFile } from '@/services/records/students';
import { Button, Card, Column, List, ScreenFrame, Section, Text, NothingToShow } from '../kit';
import { useMushafText } from '../mushaf/useMushafText';
import { JuzMap } from '../page';
import { WithStudent } from '../shell/Subjects';
import { MemorisedSheet } from './MemorisedSheet';
import { usePlaceText } from './usePlaceText';
import { useStudentAction, useTrial } from './useStudentSave';
import { openPage, WeakRow } from './WeakPlaces';

function EditMemorised({ student }: { student: StudentFile }) {
  const { t } = useText();
  const trial = useTrial();
  const edit = useStudentAction(student.id);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const placed = (ticks: Ticks) => placeAgain(student, {}, ticks, trial);
  function save(ticks: Ticks) {
    const { move } = placed(ticks);
    if (move) edit.mutate({ type: 'move', ...move }, close);
    else close();
  }
  return (
    <>
      <Button compact kind="outline" icon="grid" label={t('student.editMemorised')} onPress={() => setOpen(true)} />
      {open && (
        <MemorisedSheet
          subtitle={student.name}
          prospectWith={(ticks) => placed(ticks).after}
          doneLabel={t('common.save')}
          onDone={save}
          onClose={close}
        />
      )}
    </>
  );
}

function Memorised({ student, circle }: { student: StudentFile; circle: Circle }) {
  const { t } = useText();
  const say = useMushafText();
  const place = usePlaceText();
  const today = useToday();
  const { id, tally } = student;
  const pages = useMemo(() => pageMap(tally, today), [tally, today]);
  const header = (
    <Column gap={20}>
      <Card kind="lead">
        <Column gap={2}>
          {tally.memorised.length > 0 && <Text variant="lead">{say.total(tally.memorised)}</Text>}
          <Text colour="leadQuiet">{place.known(student)}</Text>
        </Column>
        {managesStudents(circle.access) && <EditMemorised student={student} />}
      </Card>
      <JuzMap pages={pages} onOpenPage={(page) => openPage(id, page)} />
      <Section title={t('student.weakPlaces')} />
    </Column>
  );
  return (
    <ScreenFrame isList title={t('student.map')} subtitle={student.name}>
      <List
        data={tally.weakPlaces}
        keyExtractor={({ surah, ayah }) => `${surah}:${ayah}`}
        ListHeaderComponent={header}
        ListEmptyComponent={<NothingToShow icon="check" text={t('student.noWeakPlaces')} />}
        renderItem={({ item }) => <WeakRow studentId={id} place={item} />}
      />
    </ScreenFrame>
  );
}

export const MapScreen = () => <WithStudent screen={Memorised} />;
