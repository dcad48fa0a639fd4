import { useMutation } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { api } from '@/services/api';
import { chooseServer } from '@/services/api/address';
import { createSend } from '@/services/api/http';
import { Unreachable } from '@/services/failures';
import { currentLocale } from '@/services/i18n';
import { waitingCode, type Invite } from '@/services/invite';

/** Starts the app again on an invite's server, once one of ours has answered there. */
export const useChooseServer = () =>
  useMutation({
    async mutationFn({ server, code }: Invite) {
      const info = await api.health(createSend({ serverUrl: server, locale: currentLocale }));
      if (typeof info.mail !== 'boolean') throw new Unreachable();
      await waitingCode.set(code);
      await chooseServer(server);
      await reloadAppAsync();
    },
  });
