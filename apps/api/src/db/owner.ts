import type { Engine } from './engine';
import { transact, type TxWork } from './transaction';

/** Bypasses every grant and policy. It takes the engine, which handlers and jobs never hold. */
export async function asOwner<Result>(engine: Engine, work: TxWork<Result>): Promise<Result> {
  return transact(await engine.pool.connect(), { role: 'none' }, work);
}
