import type { Circle, ListedStudent, RosterResult } from '@tasmee/contract';
import {
  defaultStudentGender,
  lacksUnit,
  parseNumber,
  withListDefaults,
  type Ayah,
  type PlanType,
} from '@tasmee/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useEnrolMany } from '@/hooks/data/useRoster';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { curriculumOf } from '@/services/records/judging';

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
  const initial = {
    gender: defaultStudentGender(directory.facility.type, circle.audience),
    levelId: directory.levels[0]?.id ?? null,
    planType: 'pages' as PlanType,
    dailyAmount: '1',
  };

  function candidatesWith(values: typeof initial): Candidate[] {
    const defaults = {
      gender: values.gender ?? undefined,
      levelId: values.levelId ?? undefined,
      planType: values.planType,
      dailyAmount: parseNumber(values.dailyAmount) ?? undefined,
    };
    const warnings = new Map(list.warnings?.map(({ row, message }) => [row, message]));
    return list.students.map((listed, index) => {
      const { row } = listed;
      const student = withListDefaults(
        { ...listed, start: starts[row] ?? listed.start },
        defaults,
        curriculumOf(directory),
      );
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
