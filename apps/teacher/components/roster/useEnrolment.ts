import type { Circle, ListedStudent, RosterResult } from '@tasmee/contract';
import { parseNumber, withListDefaults, type Ayah } from '@tasmee/rules';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useServerWrite } from '@/hooks/data/useServer';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { newStudentValues } from '../student/studentValues';

export type Candidate = ListedStudent & { leftOut: boolean };

/** A previewed list as the teacher completes it, and its enrolment. */
export function useEnrolment(circle: Circle, list: RosterResult, onDone: (added: ListedStudent[]) => void) {
  const directory = useDirectory();
  const date = useToday();
  const [starts, setStarts] = useState<Record<number, Ayah>>({});
  const [leftOut, setLeftOut] = useState<Record<number, boolean>>({});
  const enrol = useServerWrite((api, body: Parameters<typeof api.enrolMany>[1]) => api.enrolMany(circle.id, body));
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
    return list.students.map((student) => {
      const start = starts[student.row] ?? student.start;
      return withListDefaults({ ...student, start, leftOut: !!leftOut[student.row] }, defaults, syllabus);
    });
  }

  const form = useForm({
    initial,
    toBody: (values) => ({ date, students: candidatesWith(values).filter((each) => !each.leftOut) }),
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
