import { on, once } from 'node:events';
import { WebSocket } from 'ws';

/** A member's socket. Rejects if the server turns the token away. */
export async function openChat(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/chat?token=${token}`);
  const frames = on(socket, 'message');
  const heard = [];
  socket.on('message', (data) => heard.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  const send = (frame) => socket.send(JSON.stringify(frame));
  const next = async () => JSON.parse((await frames.next()).value[0]);
  const ask = (frame) => (send(frame), next());
  return {
    socket,
    heard,
    closed,
    send,
    next,
    ask,
    join: (conversationId) => ask({ type: 'join', conversationId }),
    say: (conversationId, text, clientId?) => ask({ type: 'message', conversationId, text, clientId }),
  };
}
