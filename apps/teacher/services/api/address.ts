import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web build talks to the server that serves it; a phone to the address that it was built with. */
export function serverAddress(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  return typeof configured === 'string' ? configured.replace(/\/+$/, '') : 'http://localhost:4000';
}
