import { StyleSheet } from 'react-native';
import { openApp, press, screen, seedCircle, server, signIn } from '@/testing/screens';

function directionAt(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? directionAt(element.parent);
}

test('Arabic mirrors the app without a restart, and speaks to a woman of her girls in the feminine', async () => {
  const { teacher } = await seedCircle(server, {
    teacher: { name: 'عائشة', gender: 'female' },
    facility: { type: 'womens_centre' },
    circle: { name: 'حلقة الفجر' },
    students: [],
  });
  await openApp();
  expect(directionAt(screen.getByLabelText('Email'))).toBe('ltr');

  await press('العربية');
  expect(directionAt(await screen.findByLabelText('البريد الإلكتروني'))).toBe('rtl');
  await signIn(teacher);
  await press('فتح حلقة الفجر');

  const invitation = await screen.findByText('لا طالبات بعد — أضيفي أول طالبة.');
  expect(directionAt(invitation)).toBe('rtl');
  expect(invitation).toHaveStyle({ fontFamily: 'Naskh-Regular', writingDirection: 'rtl' });
});
