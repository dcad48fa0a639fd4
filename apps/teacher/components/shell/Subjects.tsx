import type { Circle } from '@tasmee/contract';
import type { Day } from '@tasmee/rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, useSyncExternalStore, type ComponentType } from 'react';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
import { useCircle, useCircleStudents, useStudent } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import { useIsDrawnAhead } from '@/hooks/useScreens';
import { firstPart } from '@/services/records/lesson';
import type { StudentFile } from '@/services/records/students';
import { sheetDraftKey, turnDraftKey } from '@/services/turn/drafts';
import { ScreenFrame, Waiting } from '../kit';
import { Missing } from './Missing';

const Reading = () => (
  <ScreenFrame title="">
    <Waiting />
  </ScreenFrame>
);

const readAtEachDraw = () => () => {};

/**
 * A form reads its address, day and draft once, as it is first drawn. One that was drawn ahead gets a new key, and so
 * starts afresh, if any of those has changed by the time that it opens.
 */
function useOpeningKey(draftKey: (id: string, day: Day) => string, alsoReads?: (day: Day) => unknown): string {
  const params = useLocalSearchParams<{ id: string; date?: string }>();
  const { values } = useAccount().store;
  const today = useToday();
  const isAhead = useIsDrawnAhead();
  const [opened, setOpened] = useState(isAhead ? null : '');
  const day = params.date ?? today;
  const read = () => JSON.stringify([params, day, values.get(draftKey(params.id, day)), alsoReads?.(day)]);
  const key = useSyncExternalStore(readAtEachDraw, () => opened ?? read());
  if (opened === null && !isAhead) setOpened(key);
  return key;
}

/** Shows a screen once the circle that the address names has been read. */
export function WithCircle({ screen: Screen }: { screen: ComponentType<{ circle: Circle; students: StudentFile[] }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const circle = useCircle(id);
  const students = useCircleStudents(id);
  const key = useOpeningKey(sheetDraftKey);
  if (!circle) return <Missing />;
  return students ? <Screen key={key} circle={circle} students={students} /> : <Reading />;
}

/** The same for a student. */
export function WithStudent({ screen: Screen }: { screen: ComponentType<{ circle: Circle; student: StudentFile }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const student = useStudent(id);
  const circle = useCircle(student?.circleId);
  const key = useOpeningKey(turnDraftKey, (day) => student && firstPart(student, day));
  if (student === undefined) return <Reading />;
  return student && circle ? <Screen key={key} circle={circle} student={student} /> : <Missing />;
}

export function AdminOnly({ screen: Screen }: { screen: ComponentType }) {
  return useDirectory().teacher.isAdmin ? <Screen /> : <Redirect href="/" />;
}
