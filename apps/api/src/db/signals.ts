/** Messages to every copy of the server, this one included, delivered when their transaction commits. */
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Engine } from './engine';
import type { Tx } from './transaction';

const CHANNEL = 'tajhiz';
const GAP = Symbol('gap');

export interface SignalKind<Data> {
  topic: string;
  /** Carries the type only. */
  data?: Data;
}

export interface SignalBus {
  on<Data>(kind: SignalKind<Data>, listener: (data: Data) => void | Promise<void>): void;
  /** Signals may have been missed while the database was away. */
  onGap(listener: () => void | Promise<void>): void;
}

/** PostgreSQL limits a signal to 8,000 bytes: send ids, not rows. */
export async function sendSignal<Data>(tx: Tx, kind: SignalKind<Data>, data: Data): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify([kind.topic, data])})`.execute(tx);
}

export async function openSignalBus(engine: Engine, log: Logger): Promise<SignalBus> {
  const emitter = new EventEmitter();
  const subscribe = <Data>(
    topic: string | symbol,
    listener: (data: Data) => void | Promise<void>,
  ): void => {
    emitter.on(topic, (data: Data) => {
      Promise.resolve(data)
        .then(listener)
        .catch((err: unknown) => log.error({ err }, 'a signal listener failed'));
    });
  };
  await engine.listen(CHANNEL, {
    onMessage: (payload) => emitter.emit(...(JSON.parse(payload) as [string, unknown])),
    onGap: () => emitter.emit(GAP),
  });
  return {
    on: (kind, listener) => subscribe(kind.topic, listener),
    onGap: (listener) => subscribe(GAP, listener),
  };
}
