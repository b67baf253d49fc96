/**
 * Jobs on pg-boss. A job is deleted once it has succeeded or used its last try, because its data
 * may be personal and no finished job is worth keeping.
 */
import { CompiledQuery, sql } from 'kysely';
import { EventEmitter } from 'node:events';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';
import { JOBS_AT_ONCE, type JobKind, type JobQueue } from './job';

// The waits double from 5 seconds, so the tries span about a day.
const RETRY_POLICY = { retryLimit: 14, retryDelay: 5, retryBackoff: true, expireInSeconds: 120 };

export interface WorkableQueue extends JobQueue {
  /** Runs one batch of due jobs and says how many there were. */
  workBatch(kind: JobKind<object>, services: Services): Promise<number>;
  /** Gives the jobs of a server that died another try. */
  reclaimAbandoned(): Promise<void>;
  onWake(work: { name: string }, start: () => void): void;
}

function executorOn(tx: Tx): PgBoss.Db {
  return { executeSql: (text, values) => tx.executeQuery(CompiledQuery.raw(text, values)) };
}

export function openJobQueue(db: Database, log: Logger): WorkableQueue {
  const alarms = new EventEmitter();
  const wake: JobQueue['wake'] = (tx, { name }) => tx.afterCommit(() => alarms.emit(name));
  const boss = new PgBoss({
    db: {
      executeSql: (text, values) => db.asJobs((tx) => executorOn(tx).executeSql(text, values)),
    },
    migrate: false,
    supervise: false,
    schedule: false,
  });

  async function attempt(
    kind: JobKind<object>,
    job: PgBoss.JobWithMetadata<object>,
    services: Services,
  ): Promise<boolean> {
    try {
      await kind.run(job.data, services);
      return true;
    } catch (err) {
      const givenUp = job.retryCount >= job.retryLimit;
      log[givenUp ? 'error' : 'warn']({ err, job: kind.name, givenUp }, 'a job failed');
      return givenUp;
    }
  }

  return {
    async add(tx, kind, items, options) {
      if (items.length === 0) return;
      const startAfter = options && String(options.delaySeconds);
      const jobs = items.map((data) => ({ name: kind.name, data, startAfter, ...RETRY_POLICY }));
      if (kind.urgent) wake(tx, kind);
      await boss.insert(jobs, { db: executorOn(tx) });
    },

    async workBatch(kind, services) {
      const jobs = await boss.fetch<object>(kind.name, {
        batchSize: JOBS_AT_ONCE,
        includeMetadata: true,
      });
      const ended: string[] = [];
      const failed: string[] = [];
      await Promise.all(
        jobs.map(async (job) =>
          ((await attempt(kind, job, services)) ? ended : failed).push(job.id),
        ),
      );
      if (ended.length > 0) await boss.deleteJob(kind.name, ended);
      if (failed.length > 0) await boss.fail(kind.name, failed);
      return jobs.length;
    },

    async reclaimAbandoned() {
      await boss.expire();
      await db.asJobs((tx) => sql`delete from pgboss.job where state = 'failed'`.execute(tx));
    },

    wake,
    onWake: ({ name }, start) => void alarms.on(name, start),
  };
}
