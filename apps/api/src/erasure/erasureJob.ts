import { MINUTE_MS, shiftDate } from '@tajhiz/rules';
import { sql, type NotNull, type RawBuilder } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { readInstallationFact, RESTORED_FACT, writeInstallationFact } from '../db/installation';
import type { Tx } from '../db/transaction';
import type { RecurringJob } from '../jobs/job';
import type { Services } from '../services';
import { eraseAccount, type Leaver } from './eraseAccount';
import { tellErasureDate } from './tellParties';
import { LATE_AFTER_MS, PROMISED_WITHIN_MS, REMINDER_LEAD_MS, REPRIEVE_MS } from './timeline';

type Condition = RawBuilder<boolean>;

/** The condition is checked again once the lock is held, so a cancellation that came first wins. */
function lockLeavers(tx: Tx, condition: Condition): Promise<Leaver[]> {
  return tx
    .selectFrom('users')
    .select(['id', 'email', 'language', 'vendorId', 'deletionRequestedAt', 'eraseAt'])
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate()
    .$narrowType<{ deletionRequestedAt: NotNull; eraseAt: NotNull }>()
    .execute();
}

/** One transaction for each user, so that one failure holds up nobody else. */
async function forEachLeaver(
  { db, log }: Services,
  condition: Condition,
  work: (tx: Tx, user: Leaver) => Promise<void>,
): Promise<void> {
  const due = await db.asJobs((tx) =>
    tx.selectFrom('users').select('id').where(condition).orderBy('eraseAt').execute(),
  );
  for (const { id } of due) {
    try {
      await db.asJobs(async (tx) => {
        const [user] = await lockLeavers(tx, sql`id = ${id} and ${condition}`);
        if (user) await work(tx, user);
      });
    } catch (err) {
      log.error({ err }, 'a step of an erasure failed, and will be tried again');
    }
    await nextTurn();
  }
}

/** A backup knows of no later cancellation, so everyone who is leaving is told, with time to answer. */
async function reprieveAfterRestore(services: Services, now: Date): Promise<void> {
  if (!(await readInstallationFact(services.db.guest, RESTORED_FACT))) return;
  await services.db.asJobs(async (tx) => {
    await sql`select from installation where key = ${RESTORED_FACT} for update`.execute(tx);
    if (!(await readInstallationFact(tx, RESTORED_FACT))) return;
    for (const user of await lockLeavers(tx, sql`erase_at is not null`)) {
      const promised = shiftDate(user.deletionRequestedAt, PROMISED_WITHIN_MS);
      if (promised <= now) continue;
      const eraseAt = new Date(Math.min(now.getTime() + REPRIEVE_MS, promised.getTime()));
      if (eraseAt <= user.eraseAt) {
        await tellErasureDate(services, tx, user, 'reinstated', user.eraseAt);
        continue;
      }
      await tx
        .updateTable('users')
        .set({ eraseAt, erasureRemindedAt: now })
        .where('id', '=', user.id)
        .execute();
      await tellErasureDate(services, tx, user, 'reprieved', eraseAt);
    }
    await writeInstallationFact(tx, RESTORED_FACT, '');
  });
}

function remind(services: Services, now: Date): Promise<void> {
  const soon = shiftDate(now, REMINDER_LEAD_MS);
  return forEachLeaver(
    services,
    sql`erasure_reminded_at is null and erase_at > ${now} and erase_at <= ${soon}`,
    async (tx, user) => {
      await tx
        .updateTable('users')
        .set({ erasureRemindedAt: now })
        .where('id', '=', user.id)
        .execute();
      await tellErasureDate(services, tx, user, 'reminder', user.eraseAt);
    },
  );
}

async function reportLateness({ db, log }: Services, now: Date): Promise<void> {
  const { late } = await db.asJobs((tx) =>
    tx
      .selectFrom('users')
      .select(sql<number>`count(*)::int`.as('late'))
      .where('eraseAt', '<', shiftDate(now, -LATE_AFTER_MS))
      .executeTakeFirstOrThrow(),
  );
  if (late > 0) log.warn({ late }, 'erasures are late');
}

export const erasureJob: RecurringJob = {
  name: 'erasure',
  everyMs: 10 * MINUTE_MS,
  async run(services) {
    const now = services.clock.now();
    await reprieveAfterRestore(services, now);
    await reportLateness(services, now);
    await forEachLeaver(services, sql`erase_at <= ${now}`, (tx, user) =>
      eraseAccount(services, tx, user),
    );
    await remind(services, now);
  },
};
