import type { Circle } from '@tasmee/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useCircle, useCircleStudents, useStudent } from '@/hooks/data/useStudents';
import type { StudentFile } from '@/services/records/students';
import { Page, Waiting } from '../kit';
import { Missing } from './Missing';

const Reading = () => (
  <Page title="">
    <Waiting />
  </Page>
);

/** Shows a screen once the circle that the address names has been read. */
export function WithCircle({ screen: Screen }: { screen: ComponentType<{ circle: Circle; students: StudentFile[] }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const circle = useCircle(id);
  const students = useCircleStudents(id);
  if (!circle) return <Missing />;
  return students ? <Screen circle={circle} students={students} /> : <Reading />;
}

/** The same for a student. */
export function WithStudent({ screen: Screen }: { screen: ComponentType<{ circle: Circle; student: StudentFile }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const student = useStudent(id);
  const circle = useCircle(student?.circleId);
  if (student === undefined) return <Reading />;
  return student && circle ? <Screen circle={circle} student={student} /> : <Missing />;
}

export function AdminOnly({ screen: Screen }: { screen: ComponentType }) {
  return useDirectory().teacher.isAdmin ? <Screen /> : <Redirect href="/" />;
}
