import { api } from '../api';
import type { Account } from '../session/account';
import { isPermitted } from './permission';

/** No vendor issues a token, so this one only tells the server that the teacher has notifications on. */
export const LOCAL_PUSH_TOKEN = 'local';

/** Whether the teacher has them on and the device permits them. A permission taken back switches them off. */
export async function notificationsAreOn({ store, send, syncer }: Account): Promise<boolean> {
  if (!store.directory.get()?.teacher.pushToken) return false;
  if (await isPermitted()) return true;
  // Offline, the next look tries again.
  void Promise.allSettled([api.setPushToken({ token: null }, send).then(() => syncer.sync())]);
  return false;
}
