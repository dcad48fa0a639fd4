import type { Circle } from '@tasmee/contract';
import { managesStudents, mayEnrol } from '@tasmee/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/data/useToday';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import type { StudentFile } from '@/services/records/students';
import { Button, confirm, goBack, LeaveGuard, Page, Select, Submit, useLeaving } from '../kit';
import { WithStudent } from '../shell/Subjects';
import { useServerAction } from '../shell/useServerAction';
import { IdentityFields, LevelFields, ParentFields, PlanFields } from './StudentFields';
import { changesBetween, valuesOfStudent } from './studentValues';

function StudentEditor({ circle, student }: { circle: Circle; student: StudentFile }) {
  const { t } = useText();
  const { circles } = useDirectory();
  const date = useToday();
  const leaving = useLeaving();
  const [initial] = useState(valuesOfStudent(student));
  const { id, name, gender: about } = student;

  const form = useServerForm({
    initial,
    toBody: (values) => ({ ...changesBetween(initial, values), date }),
    schema: ({ updateStudentBody }) => updateStudentBody,
    write: (api, body) => api.updateStudent(id, body),
    afterPending: true,
    onDone: () => leaving.leave(goBack),
  });
  // The pull that follows takes the student off the phone, and this screen with them, so it leaves before that.
  const archive = useServerAction((api) =>
    api.archiveStudent(id).then(() => leaving.leave(() => router.dismissTo(`/circle/${circle.id}`))),
  );

  async function askToArchive() {
    const [title, text] = [t('student.archiveTitle', { name }), t('student.archiveText', { about })];
    if (await confirm(title, text, t('student.archiveAction'), 'danger')) archive.mutate();
  }

  const { circleId, gender, levelId } = form.values;
  const homes = circles.filter(
    ({ access, audience }) => managesStudents(access) && mayEnrol(audience, gender ?? about),
  );
  return (
    <Page title={t('student.editTitle', { about })} subtitle={name} footer={<Submit form={form} />}>
      <LeaveGuard dirty={form.dirty} leaving={leaving} />
      <IdentityFields form={form} audience={(homes.find((each) => each.id === circleId) ?? circle).audience} />
      <PlanFields form={form} />
      <LevelFields form={form} asksPages={levelId !== initial.levelId} />
      {homes.length > 1 && (
        <Select
          label={t('student.circle')}
          options={homes.map((each) => ({ value: each.id, label: each.name }))}
          {...form.bind('circleId')}
        />
      )}
      <ParentFields form={form} />
      <Button
        kind="danger"
        icon="trash-2"
        label={t('student.archive', { about })}
        busy={!!archive.pending}
        onPress={() => void askToArchive()}
      />
    </Page>
  );
}

export const EditStudentScreen = () => <WithStudent screen={StudentEditor} />;
