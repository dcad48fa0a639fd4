import type { Circle } from '@tasmee/contract';
import { addDays, allowedAudiences, genderOfAll, meetingWeekdays, teachingBar, type Audience } from '@tasmee/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useDirectory } from '@/contexts/SessionContext';
import { useCircle } from '@/hooks/data/useStudents';
import { useToday } from '@/hooks/data/useToday';
import { useNewId } from '@/hooks/useNewId';
import { useServerForm } from '@/hooks/useServerForm';
import { useText } from '@/hooks/useText';
import { circleGender } from '@/services/records/people';
import {
  Button,
  confirm,
  DateField,
  Field,
  LeaveGuard,
  Page,
  RowGroup,
  Segmented,
  Select,
  Submit,
  SwitchRow,
  useLeaving,
  WeekdayPicker,
} from '../kit';
import { Missing } from '../shell/Missing';
import { useServerAction } from '../shell/useServerAction';

function CircleForm({ circle }: { circle?: Circle }) {
  const { t } = useText();
  const { facility, branches, staff, teacher } = useDirectory();
  const today = useToday();
  const id = useNewId();
  const leaving = useLeaving();
  const close = useServerAction((api, circleId: string) => api.closeCircle(circleId));

  const form = useServerForm({
    initial: {
      name: circle?.name ?? '',
      weekdays: circle ? meetingWeekdays(circle.weekdays, facility.studyDays) : facility.studyDays,
      remote: circle?.remote ?? facility.type === 'remote',
      meetingUrl: circle?.meetingUrl ?? '',
      branchId: circle?.branchId ?? null,
      audience: circle?.audience ?? ('mixed' as Audience),
      teacherId: circle ? circle.teacherId : teacher.id,
      cover: circle?.cover && circle.cover.until >= today ? circle.cover : null,
    },
    toBody: ({ meetingUrl, teacherId, cover, ...values }) => ({
      ...values,
      meetingUrl: (values.remote && meetingUrl.trim()) || null,
      ...(teacher.isAdmin && {
        teacherId: teacherId ?? undefined,
        cover: cover && { ...cover, utcOffset: -new Date().getTimezoneOffset() },
      }),
    }),
    schema: ({ createCircleBody }) => createCircleBody,
    write: (api, body) => (circle ? api.updateCircle(circle.id, body) : api.createCircle({ ...body, id })),
    onDone: () => leaving.leave(circle ? undefined : () => router.replace(`/circle/${id}`)),
  });
  const { audience, branchId, teacherId, cover, remote } = form.values;

  const mayTeach = (gender: typeof teacher.gender, place = { audience, branchId }) => {
    const womenOnly = branches.some((branch) => branch.id === place.branchId && branch.womenOnly);
    return !teachingBar(gender, { audience: place.audience, womenOnly }, facility);
  };
  // An admin may pick a place first and then a teacher who fits it; anyone else is the teacher.
  const hasTeacherFor = (place: { audience: Audience; branchId: string | null }) =>
    (teacher.isAdmin ? staff : [teacher]).some(({ gender }) => mayTeach(gender, place));
  const eligible = staff.filter(({ gender }) => mayTeach(gender));
  const about = genderOfAll(eligible);
  const people = eligible.map(({ id: value, name: label }) => ({ value, label }));
  const none = { value: null, label: t('common.none') };

  async function askToClose(closing: Circle) {
    const text = t('circle.closeText', { about: circleGender(closing, facility) });
    if (await confirm(t('circle.close'), text, t('circle.close'), 'danger'))
      close.mutate(closing.id, () => router.dismissTo('/'));
  }

  return (
    <Page title={t(circle ? 'circle.editTitle' : 'home.newCircle')} footer={<Submit form={form} />}>
      <LeaveGuard dirty={form.dirty} leaving={leaving} />
      <Field kind="name" label={t('circle.name')} {...form.bind('name')} />
      {(facility.type === 'society' || branches.length > 0) && (
        <Select<string | null>
          label={t('circle.branch')}
          options={[
            { value: null, label: t('home.noBranch') },
            ...branches
              .filter((branch) => hasTeacherFor({ audience, branchId: branch.id }))
              .map((branch) => ({
                value: branch.id,
                label: branch.name,
                detail: branch.womenOnly ? t('admin.womenOnly') : undefined,
              })),
          ]}
          {...form.bind('branchId')}
        />
      )}
      <WeekdayPicker label={t('circle.weekdays')} offered={facility.studyDays} {...form.bind('weekdays')} />
      <Segmented
        label={t('circle.audience')}
        options={allowedAudiences(facility.type)
          .filter((value) => value === audience || hasTeacherFor({ audience: value, branchId }))
          .map((value) => ({ value, label: t(`circle.${value}`) }))}
        {...form.bind('audience')}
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
      {teacher.isAdmin && (staff.length > 1 || !teacherId) && (
        <Select label={t('circle.teacher', { about })} options={people} {...form.bind('teacherId')} />
      )}
      {teacher.isAdmin && circle && staff.length > 1 && (
        <Select<string | null>
          label={t('circle.cover', { about })}
          hint={t('circle.coverHint')}
          error={form.errors.cover}
          options={[none, ...people.filter(({ value }) => value !== teacherId)]}
          value={cover?.teacherId ?? null}
          onChange={(coverId) =>
            form.set({ cover: coverId ? { teacherId: coverId, until: cover?.until ?? addDays(today, 7) } : null })
          }
        />
      )}
      {teacher.isAdmin && cover && (
        <DateField
          label={t('circle.coverUntil')}
          min={today}
          value={cover.until}
          onChange={(until) => form.set({ cover: { ...cover, until } })}
        />
      )}
      {teacher.isAdmin && circle?.studentCount === 0 && (
        <Button
          kind="danger"
          label={t('circle.close')}
          busy={!!close.pending}
          onPress={() => void askToClose(circle)}
        />
      )}
    </Page>
  );
}

export const NewCircleScreen = () => <CircleForm />;

export function EditCircleScreen() {
  const circle = useCircle(useLocalSearchParams<{ id: string }>().id);
  return circle ? <CircleForm circle={circle} /> : <Missing />;
}
