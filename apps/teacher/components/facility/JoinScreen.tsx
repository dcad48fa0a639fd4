import type { FacilityType, GradingMode } from '@tasmee/rules';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/contexts/SessionContext';
import { useCreateFacility, useJoinFacility } from '@/hooks/data/useFacility';
import { useWatched } from '@/hooks/data/useWatched';
import { useForm } from '@/hooks/useForm';
import { useNewId } from '@/hooks/useNewId';
import { useText } from '@/hooks/useText';
import { waitingCode } from '@/services/invite';
import { Column, Field, ScreenFrame, RowGroup, Segments, Submit, Text } from '../kit';
import { DeleteAccountRow } from '../settings/DeleteAccount';
import { SignOutRow } from '../settings/SignOut';
import { FacilityTypeField, GradingModeField } from './fields';

export function JoinScreen() {
  const { t } = useText();
  const directory = useWatched(useAccount().store.directory);
  const [way, setWay] = useState<'join' | 'create'>('join');
  const id = useNewId();

  const join = useJoinFacility();
  const joining = useForm({
    initial: { inviteCode: waitingCode.get() },
    schema: ({ joinFacilityBody }) => joinFacilityBody,
    send: join.mutateAsync,
    fieldOf: () => 'inviteCode',
  });
  const create = useCreateFacility();
  const creating = useForm({
    initial: { name: '', type: 'centre' as FacilityType, gradingMode: 'both' as GradingMode },
    schema: ({ createFacilityBody }) => createFacilityBody,
    send: (body) => create.mutateAsync({ ...body, id }),
  });

  if (!directory || directory.facility)
    return <Redirect href={directory?.facility?.id === id ? '/levels?first=1' : '/'} />;

  const footer = <Submit form={way === 'join' ? joining : creating} label={t(`facility.${way}Action`)} />;
  const ways = (['join', 'create'] as const).map((value) => ({ value, label: t(`facility.${value}`) }));
  return (
    <ScreenFrame kind="first" title={t('facility.joinTitle')} footer={footer}>
      <Text variant="lead">{t('facility.welcome', { name: directory.teacher.name })}</Text>
      <Segments label={t('facility.joinTitle')} options={ways} value={way} onChange={setWay} />
      {way === 'join' ? (
        <>
          <Field
            kind="code"
            label={t('facility.inviteCode')}
            hint={t('facility.inviteHint')}
            onSubmitEditing={joining.submit}
            {...joining.bind('inviteCode')}
          />
          <Column fills />
          <RowGroup>
            <SignOutRow />
            <DeleteAccountRow />
          </RowGroup>
        </>
      ) : (
        <>
          <Field kind="name" label={t('facility.name')} {...creating.bind('name')} />
          <FacilityTypeField gender={directory.teacher.gender} {...creating.bind('type')} />
          <GradingModeField {...creating.bind('gradingMode')} />
        </>
      )}
    </ScreenFrame>
  );
}
