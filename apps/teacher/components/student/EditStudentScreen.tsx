import type { Circle } from '@tasmee/contract';
import { parseNumber, passagesOf } from '@tasmee/rules';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCircle } from '@/hooks/data/useStudents';
import { useFixing } from '@/hooks/data/useSync';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useText';
import { NO_TICKS, placeAgain } from '@/services/records/placing';
import type { StudentFile } from '@/services/records/students';
import { Button, confirm, LeaveGuard, ScreenFrame, Select, Submit, useLeaving } from '../kit';
import { WithStudent } from '../shell/Subjects';
import { pagesAreMeant, PlaceFields } from './PlaceFields';
import { IdentityFields, ParentFields, PlanFields } from './StudentFields';
import {
  countsPages,
  detailsOf,
  planOf,
  studentSchema,
  valuesOfDetails,
  valuesOfStudent,
  wishOf,
  type StudentValues,
} from './studentValues';
import { useHomes } from './useHomes';
import { useStudentAction, useStudentSave, useTrial } from './useStudentSave';

function StudentEditor({ circle, student }: { circle: Circle; student: StudentFile }) {
  const text = useText();
  const { t } = text;
  const { id, name, gender: about } = student;
  const trial = useTrial();
  const leaving = useLeaving();
  const { changes: refused, fixes } = useFixing();
  const save = useStudentSave(id, { fixes });
  const archive = useStudentAction(id);
  const [initial] = useState(() => valuesOfStudent(student));

  const newLevel = ({ levelId }: StudentValues) => (levelId === student.levelId ? null : levelId);
  const asksPages = (values: StudentValues) =>
    newLevel(values) !== null && countsPages(values.levelId, student.course.curriculum);
  const asked = (values: StudentValues) => wishOf({ ...values, levelId: newLevel(values) }, asksPages(values));
  const placed = (values: StudentValues) =>
    placeAgain(student, { ...asked(values), reached: true }, values.ticks, { ...trial, plan: planOf(values) });

  const form = useForm({
    initial,
    toBody: (values) => ({
      ...detailsOf(values),
      ...asked(values),
      positionPages: asksPages(values) ? parseNumber(values.positionPages) : undefined,
      memorised: values.ticks === NO_TICKS ? undefined : passagesOf(placed(values).after.tally.memorised),
    }),
    schema: studentSchema,
    update({ levelId, positionPages, start, direction, juzOrder, memorised, ...details }): Promise<void> {
      const { move } = placed(form.values);
      const { planType, dailyAmount } = planOf(form.values);
      const plan = (details.planType ?? details.dailyAmount) !== undefined && { planType, dailyAmount };
      return save(move && { type: 'move', ...move }, { type: 'edit', ...details, ...plan });
    },
    onDone: leaving.leave,
  });
  const { values } = form;

  // Laid over the opening values, a refused edit counts as changed and is sent again.
  const reopen = useEffectEvent(() => {
    for (const change of refused) if (change.type === 'edit') form.set(valuesOfDetails(change));
  });
  useEffect(() => reopen(), []);

  async function submit() {
    if (asksPages(values) && !(await pagesAreMeant(text, values.positionPages, placed(values).after))) return;
    const endsLinks = initial.parentContact !== '' && values.parentContact.trim() !== initial.parentContact;
    if (endsLinks && !(await confirm(t('student.contactTitle'), t('student.contactText'), t('student.contactAction'))))
      return;
    await form.submit();
  }

  async function askToArchive() {
    const [title, consequence] = [t('admin.deleteNamed', { name }), t('student.archiveText', { about })];
    if (!(await confirm(title, consequence, t('student.archiveAction'), 'danger'))) return;
    // The save takes this screen's student away, so it leaves first.
    leaving.leave(() => router.dismissTo(`/circle/${circle.id}`));
    archive.mutate({ type: 'edit', status: 'archived' });
  }

  const homes = useHomes(values.gender ?? about);
  const { audience } = useCircle(values.circleId) ?? circle;
  return (
    <ScreenFrame
      title={t('student.editTitle', { about })}
      subtitle={name}
      footer={<Submit form={{ ...form, submit }} />}
    >
      <LeaveGuard dirty={form.dirty} leaving={leaving} />
      <IdentityFields form={form} audience={audience} />
      <PlanFields form={form} />
      <PlaceFields
        form={form}
        asksPages={asksPages(values)}
        before={student}
        prospectOf={(each) => placed(each).after}
      />
      {(homes.length > 1 || refused.length > 0) && (
        <Select label={t('student.circle')} options={homes} {...form.bind('circleId')} />
      )}
      <ParentFields form={form} />
      <Button
        kind="danger"
        icon="trash-2"
        label={t('student.archive', { about })}
        onPress={() => void askToArchive()}
      />
    </ScreenFrame>
  );
}

export const EditStudentScreen = () => <WithStudent screen={StudentEditor} />;
