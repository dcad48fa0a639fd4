// Imported on demand: nothing but the permission is used, and never at start.
const notifications = () => import('expo-notifications');

export const isPermitted = async (): Promise<boolean> => (await (await notifications()).getPermissionsAsync()).granted;

/** Shows the system's question, unless it was answered for good. */
export const askPermission = async (): Promise<boolean> =>
  (await (await notifications()).requestPermissionsAsync()).granted;
