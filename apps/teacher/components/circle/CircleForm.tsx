import type { Branch, Circle } from '@tasmee/contract';
import { allowedAudiences, headsBranch, teachingBar, type Audience, type Gender } from '@tasmee/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useDirectory } from '@/contexts/SessionContext';
import { useCloseCircle, useCreateCircle, useUpdateCircle } from '@/hooks/data/useCircles';
import { useCircle } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import {
  Button,
  confirm,
  Field,
  LeaveGuard,
  ScreenFrame,
  RowGroup,
  Segmented,
  Select,
  Submit,
  SwitchRow,
  useLeaving,
  WeekdayPicker,
} from '../kit';
import { Missing } from '../shell/Missing';
import { useAction } from '../shell/useAction';
import { StaffFields, type StaffValues } from './StaffFields';

function CircleForm({ circle }: { circle?: Circle }) {
  const { t } = useText();
  const { facility, branches, circles, staff, teacher } = useDirectory();
  const today = useToday();
  const id = useNewId();
  const leaving = useLeaving();
  const [create, update, close] = [useCreateCircle(), useUpdateCircle(), useAction(useCloseCircle())];
  const branchOf = (branchId: string | null) => branches.find((branch) => branch.id === branchId);
  const heads = (branchId: string | null) => headsBranch(teacher, branchOf(branchId));

  // A woman's new circle starts where male admins do not see it: if she works there already, or once it is for girls.
  const womens = teacher.gender === 'female' ? branches.filter(({ womenOnly }) => womenOnly) : [];
  const worksIn = ({ id: branchId, supervisorIds }: Branch) =>
    supervisorIds.includes(teacher.id) ||
    circles.some((each) => each.branchId === branchId && each.access === 'teacher');
  const usualBranch = womens.find(worksIn) ?? branches.find(({ supervisorIds }) => supervisorIds.includes(teacher.id));
  const branchWasPicked = useRef(!!circle);

  const opening: StaffValues = {
    teacherId: circle ? circle.teacherId : teacher.id,
    cover: circle?.cover && circle.cover.until >= today ? circle.cover : null,
    assistantIds: circle?.assistantIds ?? [],
  };
  const form = useForm({
    initial: {
      name: circle?.name ?? '',
      weekdays: circle?.weekdays ?? facility.studyDays,
      remote: circle?.remote ?? facility.type === 'remote',
      meetingUrl: circle?.meetingUrl ?? '',
      branchId: circle ? circle.branchId : (usualBranch?.id ?? null),
      audience: circle?.audience ?? ('mixed' as Audience),
      ...opening,
    },
    toBody(values) {
      const { teacherId, cover, assistantIds } = heads((circle ?? values).branchId) ? values : opening;
      return {
        ...values,
        meetingUrl: (values.remote && values.meetingUrl.trim()) || null,
        teacherId: teacherId ?? undefined,
        cover: cover && { ...cover, utcOffset: -new Date().getTimezoneOffset() },
        assistantIds,
      };
    },
    schema: ({ createCircleBody }) => createCircleBody,
    send: (body) => create.mutateAsync({ ...body, id }),
    update: circle && ((changes) => update.mutateAsync({ ...changes, id: circle.id })),
    onDone: () => leaving.leave(circle ? undefined : () => router.replace(`/circle/${id}`)),
  });
  const { audience, branchId, remote } = form.values;
  const staffs = heads((circle ?? form.values).branchId);

  const mayTeach = (gender: Gender, place = { audience, branchId }) =>
    !teachingBar(gender, { audience: place.audience, womenOnly: !!branchOf(place.branchId)?.womenOnly }, facility);
  // A head may pick a place first and then a teacher who fits it; anyone else is the teacher.
  const hasTeacherFor = (place: { audience: Audience; branchId: string | null }) =>
    (heads(place.branchId) ? staff : [teacher]).some(({ gender }) => mayTeach(gender, place));
  const mayMoveTo = (to: string | null) => !circle || circle.access === 'teacher' || heads(to);
  const places = [
    { value: null, label: t('home.noBranch') },
    ...branches.map(({ id: value, name: label, womenOnly }) => ({
      value,
      label,
      detail: womenOnly ? t('admin.womenOnly') : undefined,
    })),
  ].filter(({ value }) => value === branchId || (mayMoveTo(value) && hasTeacherFor({ audience, branchId: value })));

  function chooseAudience(chosen: Audience) {
    const usual = chosen === 'female' ? (womens.find(worksIn) ?? womens[0] ?? usualBranch) : usualBranch;
    form.set({ audience: chosen, ...(!branchWasPicked.current && { branchId: usual?.id ?? null }) });
  }

  function chooseBranch(chosen: string | null) {
    branchWasPicked.current = true;
    form.set({ branchId: chosen });
  }

  async function askToClose(closing: Circle) {
    const text = t('circle.closeText', { about: circleGender(closing, facility) });
    if (await confirm(t('circle.close'), text, t('circle.close'), 'danger'))
      close.mutate(closing.id, () => router.dismissTo('/'));
  }

  return (
    <ScreenFrame title={t(circle ? 'circle.editTitle' : 'home.newCircle')} footer={<Submit form={form} />}>
      <LeaveGuard dirty={form.dirty} leaving={leaving} />
      <Field kind="name" label={t('circle.name')} {...form.bind('name')} />
      {(facility.type === 'society' || branches.length > 0) && (
        <Select<string | null>
          label={t('circle.branch')}
          hint={womens.length > 0 && !branchOf(branchId)?.womenOnly && t('admin.openToMen')}
          options={places}
          {...form.bind('branchId')}
          onChange={chooseBranch}
        />
      )}
      <WeekdayPicker label={t('circle.weekdays')} offered={facility.studyDays} {...form.bind('weekdays')} />
      <Segmented
        label={t('circle.audience')}
        options={allowedAudiences(facility.type)
          .filter((value) => value === audience || hasTeacherFor({ audience: value, branchId }))
          .map((value) => ({ value, label: t(`circle.${value}`) }))}
        {...form.bind('audience')}
        onChange={chooseAudience}
      />
      {facility.type !== 'remote' && (
        <RowGroup>
          <SwitchRow
            title={t('circle.remote')}
            detail={t('circle.remoteLine')}
            value={remote}
            onChange={form.bind('remote').onChange}
          />
        </RowGroup>
      )}
      {remote && <Field kind="link" label={t('circle.meetingUrl')} {...form.bind('meetingUrl')} />}
      {staffs && <StaffFields form={form} eligible={staff.filter(({ gender }) => mayTeach(gender))} isNew={!circle} />}
      {staffs && circle?.studentCount === 0 && (
        <Button
          kind="danger"
          label={t('circle.close')}
          busy={!!close.pending}
          onPress={() => void askToClose(circle)}
        />
      )}
    </ScreenFrame>
  );
}

export const NewCircleScreen = () => <CircleForm />;

export function EditCircleScreen() {
  const circle = useCircle(useLocalSearchParams<{ id: string }>().id);
  return circle ? <CircleForm circle={circle} /> : <Missing />;
}
