import type { Circle } from '@tasmee/contract';
import { parseNumber } from '@tasmee/rules';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useNewId } from '@/hooks/useNewId';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import type { StudentFile } from '@/services/records/students';
import { LeaveGuard, Page, Submit, useLeaving } from '../kit';
import { AyahField, DirectionField } from '../mushaf/PositionFields';
import { WithCircle } from '../shell/Subjects';
import { IdentityFields, LevelFields, ParentFields, PlanFields } from './StudentFields';
import { newStudentValues, openingPages, startingAt } from './studentValues';

function Enrolment({ circle, students }: { circle: Circle; students: StudentFile[] }) {
  const { t } = useText();
  const directory = useDirectory();
  const id = useNewId();
  const date = useToday();
  const leaving = useLeaving();
  const form = useServerForm({
    initial: newStudentValues(circle, directory),
    toBody: (values) => ({
      ...values,
      id,
      date,
      dailyAmount: parseNumber(values.dailyAmount),
      positionPages: openingPages(values, directory),
    }),
    schema: ({ createStudentBody }) => createStudentBody,
    write: (api, body) => api.createStudent(body),
    onDone: leaving.leave,
  });
  const about = form.values.gender ?? circleGender(circle, directory.facility, students);
  return (
    <Page title={t('circle.addStudent', { about })} subtitle={circle.name} footer={<Submit form={form} />}>
      <LeaveGuard dirty={form.dirty} leaving={leaving} />
      <IdentityFields form={form} audience={circle.audience} />
      <AyahField
        label={t('student.start')}
        {...form.bind('start')}
        onChange={(start) => form.set(startingAt(start, directory))}
      />
      <DirectionField {...form.bind('direction')} />
      <LevelFields asksPages form={form} hint={!!directory.facility.levelsFollow && t('student.placed')} />
      <PlanFields form={form} />
      <ParentFields form={form} />
    </Page>
  );
}

export const AddStudentScreen = () => <WithCircle screen={Enrolment} />;
