import type { ClientFrame, ServerFrame } from '../schemas/conversations';

export interface LineListener {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** The line dropped, or an attempt to open it failed. */
  onDrop(): void;
}

export interface Line {
  /** Does nothing while the line is down. */
  send(frame: ClientFrame): void;
  close(): void;
}

/** Opens a line to the chat, and opens it again after each drop until it is closed. */
export type ChatTransport = (listener: LineListener) => Line;

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

/** Doubles, and is spread out so that a restarted server is not met by every phone at once. */
export const retryWait = (failures: number): number =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2);

interface Endpoint {
  serverUrl: string;
  locale: string;
  /** Asked before each attempt, since a socket cannot tell a refused token from a lost network. */
  token(): Promise<string>;
}

export const socketTransport =
  ({ serverUrl, locale, token }: Endpoint): ChatTransport =>
  (listener) => {
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let closed = false;

    function retry() {
      if (closed) return;
      timer = setTimeout(attempt, retryWait(failures++));
      listener.onDrop();
    }

    function connect(secret: string) {
      if (closed) return;
      const query = `token=${encodeURIComponent(secret)}&locale=${locale}`;
      socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/chat?${query}`);
      socket.onopen = () => listener.onOpen();
      socket.onerror = () => closed || listener.onDrop();
      socket.onclose = retry;
      socket.onmessage = ({ data }) => {
        failures = 0;
        if (!closed) listener.onFrame(JSON.parse(String(data)) as ServerFrame);
      };
    }

    const attempt = () => void token().then(connect).catch(retry);
    attempt();

    return {
      send(frame) {
        if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
      },
      close() {
        closed = true;
        clearTimeout(timer);
        socket?.close();
      },
    };
  };
