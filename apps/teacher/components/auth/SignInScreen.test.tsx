import { openApp, screen, seedCircle, server, signIn } from '@/testing/screens';

test('a wrong password is refused in words, and the right one opens Home', async () => {
  const { teacher } = await seedCircle(server);
  await openApp();

  await signIn({ ...teacher, password: 'not the password' });
  expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(teacher.email);

  await signIn(teacher);
  expect(await screen.findByText('Fajr Circle')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
});
