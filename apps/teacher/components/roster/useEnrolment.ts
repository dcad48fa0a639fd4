import type { Circle, ListedStudent, RosterResult } from '@tasmee/contract';
import { lacksUnit, parseNumber, withListDefaults, type Ayah } from '@tasmee/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useEnrolMany } from '@/hooks/data/useRoster';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { newStudentValues } from '../student/studentValues';

export type Candidate = ListedStudent & { leftOut: boolean; lacksUnit: boolean; warning?: string };

export const isToAdd = (candidate: Candidate): boolean => !candidate.leftOut && !candidate.lacksUnit;

/** A previewed list as the teacher completes it, and its enrolment. */
export function useEnrolment(circle: Circle, list: RosterResult, onDone: (added: ListedStudent[]) => void) {
  const directory = useDirectory();
  const date = useToday();
  const [starts, setStarts] = useState<Record<number, Ayah>>({});
  const [leftOut, setLeftOut] = useState<Record<number, boolean>>({});
  // By its id, a row that is sent again replaces what an earlier try stored.
  const [ids] = useState(() => list.students.map(() => randomUUID()));
  const enrol = useEnrolMany(circle.id);
  const { gender, levelId, planType, dailyAmount } = newStudentValues(circle, directory);
  const initial = { gender, levelId, planType, dailyAmount };

  function candidatesWith(values: typeof initial): Candidate[] {
    const defaults = {
      gender: values.gender ?? undefined,
      levelId: values.levelId ?? undefined,
      planType: values.planType,
      dailyAmount: parseNumber(values.dailyAmount) ?? undefined,
    };
    const syllabus = { levels: directory.levels, levelsFollow: directory.facility.levelsFollow };
    const warnings = new Map(list.warnings?.map(({ row, message }) => [row, message]));
    return list.students.map((listed, index) => {
      const { row } = listed;
      const student = withListDefaults({ ...listed, start: starts[row] ?? listed.start }, defaults, syllabus);
      const warning = starts[row] ? undefined : warnings.get(row);
      return { ...student, id: ids[index], leftOut: !!leftOut[row], lacksUnit: lacksUnit(listed, student), warning };
    });
  }

  const form = useForm({
    initial,
    toBody(values) {
      const all = candidatesWith(values);
      return { date, students: all.filter(isToAdd), withdrawn: all.flatMap((each) => (isToAdd(each) ? [] : each.id)) };
    },
    schema: ({ enrolManyBody }) => enrolManyBody,
    // A row has already passed what it says itself, so what is wrong with it is one of the defaults.
    fieldAt: (path) => path[2],
    send: (body) => enrol.mutateAsync(body).then(({ students }) => onDone(students)),
  });
  return {
    form,
    candidates: candidatesWith(form.values),
    setStart: (row: number, start: Ayah) => setStarts({ ...starts, [row]: start }),
    toggle: (row: number) => setLeftOut({ ...leftOut, [row]: !leftOut[row] }),
    dirty: form.dirty || Object.keys({ ...starts, ...leftOut }).length > 0,
  };
}

export type DefaultsForm = ReturnType<typeof useEnrolment>['form'];
