import { CompiledQuery } from 'kysely';
import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Sql } from '../../db/transaction';
import { perServer, type Services } from '../../services';
import { loadIndex, updateIndex, type CatalogIndex } from './loading';

export const LATEST_EDITION = '(select max(edition) from catalog_changes)';

// A statement is prepared only when it has a parameter.
const READ_EDITION = CompiledQuery.raw(`select coalesce(${LATEST_EDITION}, $1) as edition`, [0]);

class IndexKeeper {
  /** Undefined while it is being changed, and after a change that failed half way. */
  held: CatalogIndex | undefined;
  private running: Promise<unknown> = Promise.resolve();
  private next: Promise<CatalogIndex> | undefined;

  constructor(private readonly db: Sql) {}

  /**
   * A check under way may have missed a commit, so callers share the one that starts after it. It also
   * waits for the other requests that have arrived in this turn of the event loop.
   */
  current(): Promise<CatalogIndex> {
    return (this.next ??= this.running
      .then(() => endOfTurn())
      .then(() => {
        this.next = undefined;
        const check = this.catchUp();
        this.running = check.catch(() => {});
        return check;
      }));
  }

  private async catchUp(): Promise<CatalogIndex> {
    const { rows } = await this.db.executeQuery<{ edition: number }>(READ_EDITION);
    const edition = rows[0]?.edition ?? 0;
    if (this.held?.edition === edition) return this.held;
    return (this.held = (await this.update()) ?? (await loadIndex(this.db, edition)));
  }

  private async update(): Promise<CatalogIndex | null> {
    const index = this.held;
    this.held = undefined;
    return index ? updateIndex(this.db, index) : null;
  }
}

const keeperOf = perServer(({ db }) => new IndexKeeper(db.guest));

/**
 * This server's index, with every change that was committed before the call. Take what you need
 * from it before the next `await`, and never call this inside a transaction.
 */
export function currentIndex(services: Services): Promise<CatalogIndex> {
  return keeperOf(services).current();
}

/** The same without a round trip, for a caller whose own statement has just read LATEST_EDITION. */
export async function indexAt(services: Services, edition: number): Promise<CatalogIndex> {
  const { held } = keeperOf(services);
  return held?.edition === edition ? held : currentIndex(services);
}

/** Spares the first buyer the wait. If it fails, the first request tries again. */
export async function prepareIndex(services: Services): Promise<void> {
  try {
    const { products, vocabulary } = await currentIndex(services);
    products.lexiconWith(vocabulary);
  } catch (err) {
    services.log.error({ err }, 'the search index was not loaded');
  }
}
