import type { Circle } from '@tasmee/contract';
import { parseNumber } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useJudging } from '@/hooks/data/useStudents';
import { useFixing } from '@/hooks/data/useSync';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import { placeNew } from '@/services/records/placing';
import type { StudentFile } from '@/services/records/students';
import { LeaveGuard, ScreenFrame, Submit, useLeaving } from '../kit';
import { WithCircle } from '../shell/Subjects';
import { pagesAreMeant, PlaceFields } from './PlaceFields';
import { IdentityFields, ParentFields, PlanFields } from './StudentFields';
import {
  countsPages,
  detailsOf,
  newStudentValues,
  planOf,
  studentSchema,
  valuesOfEnrolment,
  wishOf,
  type StudentValues,
} from './studentValues';
import { useStudentSave } from './useStudentSave';

function Enrolment({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const text = useText();
  const directory = useDirectory();
  const { curriculum } = useJudging();
  const leaving = useLeaving();
  const { changes, fixes } = useFixing();
  const refused = changes.find((change) => change.type === 'enrol');
  const newId = useNewId();
  // A refused enrolment keeps its id, as the child's lessons wait on it.
  const save = useStudentSave(refused?.studentId ?? newId, { fixes });

  const asksPages = ({ levelId }: StudentValues) => countsPages(levelId, curriculum);
  const placed = (values: StudentValues) =>
    placeNew(wishOf(values, asksPages(values)), values.ticks, planOf(values), curriculum);

  const form = useForm({
    initial: { ...newStudentValues(circle, directory), ...(refused && valuesOfEnrolment(refused, curriculum)) },
    toBody(values) {
      const { wish, after } = placed(values);
      const positionPages = asksPages(values) ? parseNumber(values.positionPages) : undefined;
      return { ...detailsOf(values), ...wish, levelId: after ? wish.levelId : null, positionPages };
    },
    schema: studentSchema,
    send: (body) => save({ ...body, type: 'enrol' }),
    onDone: leaving.leave,
  });
  const { values } = form;

  async function submit() {
    if (!asksPages(values) || (await pagesAreMeant(text, values.positionPages, placed(values).after)))
      await form.submit();
  }

  const about = values.gender ?? circleGender(circle, directory.facility, students);
  return (
    <ScreenFrame
      title={text.t('circle.addStudent', { about })}
      subtitle={circle.name}
      footer={<Submit form={{ ...form, submit }} />}
    >
      <LeaveGuard dirty={form.dirty} leaving={leaving} />
      <IdentityFields form={form} audience={circle.audience} />
      <PlaceFields form={form} asksPages={asksPages(values)} prospectOf={(each) => placed(each).after} />
      <PlanFields form={form} />
      <ParentFields form={form} />
    </ScreenFrame>
  );
}

export const AddStudentScreen = () => <WithCircle screen={Enrolment} />;
