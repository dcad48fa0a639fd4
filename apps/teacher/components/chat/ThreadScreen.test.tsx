import { echoChat } from '@/testing/echo-chat';
import { act, fireEvent, openAppAs, press, screen, seedCircle, server, type, waitFor } from '@/testing/screens';

let mockChat;
jest.mock('@/services/chat/transport', () => ({ transportOf: () => mockChat.transport }));

test('a draft waits out a lost connection, and is then sent once', async () => {
  const { teacher, circle } = await seedCircle(server);
  mockChat = echoChat({ senderId: teacher.id, senderName: teacher.name, senderRole: 'teacher' });
  await openAppAs(teacher);
  await press('Chat', 'tab');
  await press(/Everyone in the circle/);
  await screen.findByText(/^No messages yet/);
  // gifted-chat draws nothing until it has been measured.
  await fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  await type('Message', 'السلام عليكم');

  await act(() => mockChat.setOnline(false));
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('السلام عليكم');

  await act(() => mockChat.setOnline(true));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  await press('Send');
  expect(await screen.findByText('السلام عليكم')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(mockChat.messages).toMatchObject([{ conversationId: circle.id }]);
});
