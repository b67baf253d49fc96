/** This server's open sockets. One costs no timer and no database connection. */
import { SOCKET_BEAT_MS, SOCKET_CLOSE, type SocketFrame } from '@tajhiz/contract';
import { SECOND_MS } from '@tajhiz/rules';
import type { WebSocket } from 'ws';
import type { Actor } from '../accounts/sessions';
import type { Clock } from '../clock';

const GREETING_MS = 10 * SECOND_MS;
const MAX_UNSENT_BYTES = 64 * 1024;
const MAX_SOCKETS_PER_SESSION = 10;

interface Line {
  socket: WebSocket;
  holder?: Pick<Actor, 'userId' | 'sessionId'>;
  /** The sessions that end while its token is being checked. */
  endedMeanwhile?: Set<string>;
  /** By then it must have greeted, or answered the last ping. */
  dueAt: number;
  answered: boolean;
}

function isSlow(socket: WebSocket): boolean {
  return socket.bufferedAmount > MAX_UNSENT_BYTES;
}

export class SocketHub {
  private readonly lines = new Map<WebSocket, Line>();
  private readonly beingChecked = new Set<Line>();
  private readonly byUser = new Map<string, Set<Line>>();

  constructor(private readonly clock: Clock) {}

  add(socket: WebSocket): void {
    const line: Line = { socket, dueAt: this.clock.now().getTime() + GREETING_MS, answered: false };
    this.lines.set(socket, line);
    socket.on('pong', () => (line.answered = line.holder !== undefined));
    // Each ping is answered, so a client that pings and never reads fills the buffer too.
    socket.on('ping', () => isSlow(socket) && socket.terminate());
    socket.once('close', () => this.forget(line));
  }

  async identify(socket: WebSocket, findActor: () => Promise<Actor | undefined>): Promise<void> {
    const line = this.lines.get(socket);
    if (!line) return;
    const ended = (line.endedMeanwhile = new Set());
    this.beingChecked.add(line);
    const actor = await findActor().finally(() => this.beingChecked.delete(line));
    line.endedMeanwhile = undefined;
    if (!this.lines.has(socket)) return;
    if (!actor || ended.has(actor.sessionId)) return this.hangUp(line, SOCKET_CLOSE.sessionGone);

    const { userId, sessionId } = actor;
    const ofUser = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, ofUser.add(line));
    line.holder = { userId, sessionId };
    line.answered = true;
    line.dueAt = this.clock.now().getTime() + SOCKET_BEAT_MS;
    // The oldest makes way, because a phone on a bad network leaves dead sockets behind.
    const ofSession = [...ofUser].filter(({ holder }) => holder?.sessionId === sessionId);
    for (const old of ofSession.slice(0, -MAX_SOCKETS_PER_SESSION)) {
      this.hangUp(old, SOCKET_CLOSE.tooManySockets);
    }
    this.write(line, { type: 'ready' });
  }

  tell(userId: string, frame: SocketFrame): void {
    for (const line of this.byUser.get(userId) ?? []) this.write(line, frame);
  }

  closeSessions(sessionIds: string[]): void {
    for (const line of this.beingChecked) sessionIds.forEach((id) => line.endedMeanwhile?.add(id));
    const ended = new Set(sessionIds);
    for (const line of this.lines.values()) {
      if (line.holder && ended.has(line.holder.sessionId)) {
        this.hangUp(line, SOCKET_CLOSE.sessionGone);
      }
    }
  }

  closeAll(): void {
    for (const line of this.lines.values()) this.hangUp(line, SOCKET_CLOSE.comeBack);
  }

  /** Pings the sockets that are due, and drops those that never greeted or did not answer. */
  sweep(): void {
    const now = this.clock.now().getTime();
    for (const line of this.lines.values()) {
      if (now < line.dueAt) continue;
      if (!line.answered) {
        line.socket.terminate();
        continue;
      }
      line.answered = false;
      line.dueAt = now + SOCKET_BEAT_MS;
      // JavaScript never sees a ping, so the app needs a frame to know that the server is there.
      this.write(line, { type: 'beat' });
      line.socket.ping();
    }
  }

  private write({ socket }: Line, frame: SocketFrame): void {
    if (isSlow(socket)) socket.terminate();
    else socket.send(JSON.stringify(frame));
  }

  private hangUp(line: Line, code: number): void {
    this.forget(line);
    line.socket.close(code);
  }

  private forget(line: Line): void {
    this.lines.delete(line.socket);
    if (!line.holder) return;
    const ofUser = this.byUser.get(line.holder.userId);
    ofUser?.delete(line);
    if (ofUser?.size === 0) this.byUser.delete(line.holder.userId);
  }
}
