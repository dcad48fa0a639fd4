import { dayIn, type Day } from '@tasmee/rules';
import { useState } from 'react';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Button, Inline, RoundButton, Row, RowGroup, Sheet, Text } from '../kit';
import { useParentActions } from './useParentActions';

function Absentee({ student, date }: { student: StudentFile; date: Day }) {
  const { t } = useText();
  const { parent, call, shareDay } = useParentActions(student, date);
  const { name } = student;
  const actions = (
    <Inline gap={6}>
      {call && <RoundButton icon="phone" label={t('family.callParentOf', { name })} onPress={call} />}
      <RoundButton icon="share-2" label={t('family.tellParentOf', { name })} onPress={shareDay} />
    </Inline>
  );
  return <Row title={name} detail={parent || t('family.noContact')} trailing={actions} />;
}

/** Once attendance is saved: the way to the parents of whoever is absent. It takes one line, as hearing comes first. */
export function Absentees({ roll, date }: { roll: StudentFile[]; date: Day }) {
  const { t, format } = useText();
  const [open, setOpen] = useState(false);
  const absent = roll.filter(({ history }) => dayIn(history.days, date).mark?.status === 'absent');
  if (absent.length === 0) return null;
  const about = absent.every(({ gender }) => gender === 'female') ? 'female' : 'male';
  const label = t('family.followAbsent', { absent: absent.length });
  return (
    <>
      <Button compact kind="outline" icon="phone" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('family.absent', { about })} subtitle={format.dayName(date)} onClose={() => setOpen(false)}>
          <Text colour="quiet">{t('family.absentLine')}</Text>
          <RowGroup>
            {absent.map((student) => (
              <Absentee key={student.id} student={student} date={date} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
