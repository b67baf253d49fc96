import {
  SOCKET_BEAT_MS,
  SOCKET_CLOSE,
  SOCKET_PATH,
  type SocketFrame,
  type TradeEvent,
} from '@tajhiz/contract';
import { SECOND_MS } from '@tajhiz/rules';
import { SERVER_URL } from './serverAddress';

const LONGEST_WAIT_MS = 30 * SECOND_MS;
const GREETING_LIMIT_MS = 15 * SECOND_MS;
const SILENCE_LIMIT_MS = SOCKET_BEAT_MS + 15 * SECOND_MS;

interface LineListener {
  /** Events flow from now on. Whatever happened before has to be fetched. */
  onReady: () => void;
  onEvent: (event: TradeEvent) => void;
  onRefused: () => void;
}

/** Doubles with each failure. The jitter keeps phones from all returning at once after a restart. */
function waitBefore(attempt: number): number {
  return Math.min(SECOND_MS * 2 ** attempt, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}

/** Keeps a socket open for a session, until the function that it returns is called. */
export function openLiveLine(token: string, listener: LineListener): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(milliseconds: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, milliseconds);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function redial(): void {
    hangUp();
    after(waitBefore(failures++), dial);
  }

  function hear(frame: SocketFrame): void {
    after(SILENCE_LIMIT_MS, redial);
    if (frame.type === 'ready') listener.onReady();
    // Only a line that has lasted counts as good, or a server that drops each one is hammered.
    else if (frame.type === 'beat') failures = 0;
    else listener.onEvent(frame);
  }

  function dial(): void {
    socket = new WebSocket(SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH);
    after(GREETING_LIMIT_MS, redial);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => hear(JSON.parse(data as string) as SocketFrame);
    // A close follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      redial();
      if (code === SOCKET_CLOSE.sessionGone) listener.onRefused();
    };
  }

  dial();
  return hangUp;
}
