import { CompiledQuery } from 'kysely';
import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Sql } from '../../db/transaction';
import { perServer, type Services } from '../../services';
import { loadIndex, updateIndex, type CatalogIndex } from './loading';

export const LATEST_EDITION = '(select max(edition) from catalog_changes)';

// A statement is prepared only when it has a parameter.
const READ_EDITION = CompiledQuery.raw(`select coalesce(${LATEST_EDITION}, $1) as edition`, [0]);

/** So that one stalled connection does not hold up every list. */
const LONGEST_WAIT_FOR_A_READ_MS = 500;

class IndexKeeper {
  private held: CatalogIndex | undefined;
  private updating: Promise<unknown> = Promise.resolve();
  private reading: Promise<unknown> = Promise.resolve();
  private next: Promise<CatalogIndex> | undefined;

  constructor(private readonly db: Sql) {}

  /**
   * A read under way may have missed a commit, so callers share the one that starts after it. It also
   * waits for the other requests that have arrived in this turn of the event loop.
   */
  current(): Promise<CatalogIndex> {
    return (this.next ??= this.reading.then(async () => {
      await endOfTurn();
      this.next = undefined;
      return this.at(await this.readEdition());
    }));
  }

  private async readEdition(): Promise<number> {
    const read = this.db.executeQuery<{ edition: number }>(READ_EDITION);
    this.reading = new Promise((proceed) => {
      const timer = setTimeout(proceed, LONGEST_WAIT_FOR_A_READ_MS);
      const end = (): void => proceed(clearTimeout(timer));
      read.then(end, end);
    });
    return (await read).rows[0]?.edition ?? 0;
  }

  async at(edition: number): Promise<CatalogIndex> {
    if (this.held?.edition === edition) return this.held;
    const update = this.updating.then(() => this.catchUp(edition));
    this.updating = update.catch(() => {});
    return update;
  }

  /** After a failure the edition has not moved, so the next request does the same again. */
  private async catchUp(edition: number): Promise<CatalogIndex> {
    if (this.held && this.held.edition !== edition) {
      this.held = await updateIndex(this.db, this.held);
    }
    return (this.held ??= await loadIndex(this.db, edition));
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
export function indexAt(services: Services, edition: number): Promise<CatalogIndex> {
  return keeperOf(services).at(edition);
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
