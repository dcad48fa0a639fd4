// Safari on an iPhone has notifications only for an installed app.
const supported = () => 'Notification' in window;

export const isPermitted = async (): Promise<boolean> =>
  supported() && (await navigator.permissions.query({ name: 'notifications' })).state === 'granted';

export const askPermission = async (): Promise<boolean> =>
  supported() && (await Notification.requestPermission()) === 'granted';
