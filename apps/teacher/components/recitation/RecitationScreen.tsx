import type { Circle } from '@tasmee/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCircleStudents } from '@/hooks/data/useStudents';
import { useFormDay } from '@/hooks/useFormDay';
import { firstPart, PARTS } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { usePageAhead } from '../page';
import { WithStudent } from '../shell/Subjects';
import { TurnForm } from './TurnForm';
import type { Place } from './useTurnSaving';

/** Hears one student after another in the same form, which is quicker than opening a screen for each. */
function Hearing({ circle, student: first }: { circle: Circle; student: StudentFile }) {
  const date = useFormDay();
  const asked = useLocalSearchParams<{ part?: string }>().part;
  const students = useCircleStudents(circle.id) ?? [first];
  const [place, setPlace] = useState<Place>(() => ({
    studentId: first.id,
    part: PARTS.find((part) => part === asked) ?? firstPart(first, date),
  }));
  // A form that is about to close stays as it is while its save is written.
  const [held, hold] = useState<StudentFile | null>(null);
  usePageAhead();

  const student = held ?? students.find(({ id }) => id === place.studentId) ?? first;
  return <TurnForm {...{ student, students, date }} part={place.part} onPlace={setPlace} onHold={hold} />;
}

export const RecitationScreen = () => <WithStudent screen={Hearing} />;
