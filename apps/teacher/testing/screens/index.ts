import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/hooks/data/queryClient';
import { setLanguage } from '@/services/i18n';
import { Phone } from '@/services/session/phone';

export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export { router } from 'expo-router';
export { seedCircle } from '../../../../e2e/support/seed';

export const server = { url: process.env.TASMEE_API_URL };

configure({ asyncUtilTimeout: 60_000 });

// Otherwise the timers that clear the cache keep Jest running for five minutes.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// The app opens its database once, so the tests of a file share a phone, which each leaves signed out.
const opening = jest.spyOn(Phone, 'open');

afterEach(async () => {
  const phone = await opening.mock.results[0]?.value;
  if (!phone) return;
  const sending = jest.spyOn(phone, 'send');
  await act(async () => {
    await phone.signOut();
    await setLanguage('en');
  });
  // Signing out does not wait for the server, and no call may outlive the test.
  await Promise.allSettled(sending.mock.results.map(({ value }) => value));
});

/** Starts the app on its real routes, with nobody signed in. */
export async function openApp() {
  // The server's answers change the screen at any moment, as on a phone, and not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await renderRouter('./app');
  jest.useRealTimers();
  await screen.findByLabelText('Email');
}

export const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Fills in and sends the sign-in form, in whichever language it shows. */
export async function signIn({ email, password }) {
  await type(/^(Email|البريد الإلكتروني)$/, email);
  await type(/^(Password|كلمة المرور)$/, password);
  await press(/^(Sign in|تسجيل الدخول)$/);
}

/** Starts the app and takes a seeded teacher as far as Home. */
export async function openAppAs(teacher) {
  await openApp();
  await signIn(teacher);
  await screen.findByRole('tab', { name: 'Home' });
}
