import type { Send } from '../api/request';
import type { Store } from '../store';
import type { Clock } from './clock';

export interface SyncParts {
  store: Store;
  clock: Clock;
  send: Send;
}
