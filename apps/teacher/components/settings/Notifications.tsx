import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount, useDirectory } from '@/contexts/SessionContext';
import { useSetPushToken } from '@/hooks/data/useOwnAccount';
import { useText } from '@/hooks/useText';
import { LOCAL_PUSH_TOKEN, notificationsAreOn } from '@/services/push';
import { askPermission } from '@/services/push/permission';
import { Column, Notice, RowGroup, SwitchRow } from '../kit';
import { useAction } from '../shell/useAction';

export function Notifications() {
  const { t } = useText();
  const account = useAccount();
  const { pushToken } = useDirectory().teacher;
  const [denied, setDenied] = useState(false);
  const register = useAction(useSetPushToken());
  const { data: on = pushToken !== null, refetch } = useQuery({
    queryKey: ['notifications', pushToken],
    queryFn: () => notificationsAreOn(account),
    gcTime: 0,
  });

  async function change(wanted: boolean) {
    const refused = wanted && !(await askPermission());
    setDenied(refused);
    if (!refused) register.mutate(wanted ? LOCAL_PUSH_TOKEN : null, () => void refetch());
  }

  return (
    <Column>
      <RowGroup>
        <SwitchRow
          icon="bell"
          title={t('chat.notifications')}
          detail={t('chat.notificationsLine')}
          value={register.pending ? register.pending.input !== null : on}
          onChange={(wanted) => void change(wanted)}
        />
      </RowGroup>
      {denied && <Notice tone="warn" text={t('chat.permissionDenied')} />}
    </Column>
  );
}
