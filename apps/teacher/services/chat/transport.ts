import { socketTransport, type ChatTransport } from '@tasmee/contract/chat/transport';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { api } from '../api';
import type { Account } from '../session/account';

/** The teacher's line to the server. A socket can outlive its network, so the device's word on that comes first. */
export const transportOf =
  ({ serverUrl, locale, credentials, send }: Account): ChatTransport =>
  (listener) => {
    // Any call renews an access token that has expired.
    const token = () => api.getProfile(send).then(credentials.accessToken);
    const open = socketTransport({ serverUrl, locale: locale(), token });
    let line = open(listener);
    let connected = true;

    function reopen() {
      line.close();
      if (connected) line = open(listener);
      else listener.onDrop();
    }

    const network = addNetworkStateListener(({ isConnected = true }) => {
      if (isConnected === connected) return;
      connected = isConnected;
      reopen();
    });
    // A phone suspends sockets in the background without closing them.
    const focus = AppState.addEventListener('change', (state) => state === 'active' && reopen());

    return {
      send: (frame) => line.send(frame),
      close() {
        network.remove();
        focus.remove();
        line.close();
      },
    };
  };
