import type { ChatMessage, ClientFrame, ServerFrame } from '@tasmee/contract';
import type { ChatTransport, LineListener } from '@tasmee/contract/chat/transport';

/** A stand-in for the server's chat, for screen tests: it keeps each message and echoes it. */
export function echoChat(sender: Pick<ChatMessage, 'senderId' | 'senderName' | 'senderRole'>) {
  const messages: ChatMessage[] = [];
  const listeners = new Set<LineListener>();
  let online = true;

  function answer(frame: Exclude<ClientFrame, { type: 'read' }>): ServerFrame {
    const { conversationId } = frame;
    const kept = messages.filter((message) => message.conversationId === conversationId);
    if (frame.type === 'join') return { type: 'history', conversationId, messages: kept, more: false };
    if (frame.type === 'earlier') return { type: 'earlier', conversationId, messages: [], more: false };
    const { text, clientId = null } = frame;
    const resent = clientId && kept.find((message) => message.clientId === clientId);
    if (resent) return { type: 'message', ...resent };
    const id = String(messages.length + 1);
    const message = { ...sender, id, conversationId, text, clientId, sentAt: new Date().toISOString(), unread: false };
    messages.push(message);
    return { type: 'message', ...message };
  }

  const tell = (listener: LineListener) => (online ? listener.onOpen() : listener.onDrop());

  const transport: ChatTransport = (listener) => {
    listeners.add(listener);
    void Promise.resolve(listener).then(tell);
    return {
      send: (frame) => void (online && frame.type !== 'read' && Promise.resolve(answer(frame)).then(listener.onFrame)),
      close: () => void listeners.delete(listener),
    };
  };

  return {
    transport,
    messages,
    setOnline(value: boolean) {
      online = value;
      listeners.forEach(tell);
    },
  };
}
