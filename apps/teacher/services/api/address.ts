import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { deviceNotes } from '../device/notes';

function builtInAddress(): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  // Only a development build can lack one.
  return typeof configured === 'string' ? configured.replace(/\/+$/, '') : 'http://localhost:4000';
}

const chosenAddress = () => (Platform.OS === 'web' ? null : deviceNotes.get('server'));

/** The web build talks to the server that serves it; a phone to the one that its teacher chose, or else its build's. */
export const serverAddress = (): string =>
  Platform.OS === 'web' ? window.location.origin : (chosenAddress() ?? builtInAddress());

/** Holds from the next start. */
export const chooseServer = (address: string): Promise<void> =>
  deviceNotes.set('server', address === builtInAddress() ? null : address);

/** A file for each server, so that no server is ever sent another's records or tokens. */
export function databaseName(): string {
  const chosen = chosenAddress();
  return chosen ? `tasmee-${new URL(chosen).host.replace(/[^\w.-]/g, '_')}.db` : 'tasmee.db';
}
