import type { Circle, RosterResult } from '@tasmee/contract';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { WithCircle } from '../shell/Subjects';
import { ListPreview } from './ListPreview';
import { ListSource } from './ListSource';

function AddMany({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const about = circleGender(circle, useDirectory().facility, students);
  const [names, setNames] = useState('');
  const [list, setList] = useState<RosterResult | null>(null);
  if (list) return <ListPreview circle={circle} assumed={about} list={list} onBack={() => setList(null)} />;
  return <ListSource circle={circle} about={about} names={names} onNames={setNames} onRead={setList} />;
}

export const AddManyScreen = () => <WithCircle screen={AddMany} />;
