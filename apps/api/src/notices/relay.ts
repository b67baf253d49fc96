/**
 * Turns announcements into socket events for every server and a job for the pushes and mail. It takes
 * many at once, because PostgreSQL commits the transactions that notify one at a time: a checkout
 * that notified for itself would wait for every other's flush to disk.
 */
import type { TradeChange, TradeEvent } from '@tajhiz/contract';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { sendSignal, type SignalKind } from '../db/signals';
import type { Outbox } from '../jobs/job';
import type { Services } from '../services';
import { worksFor } from './audience';
import { noticeJob } from './fanOut';
import { occasionOf, type Happening } from './occasions';

const ANNOUNCEMENTS_AT_ONCE = 100;
const DELIVERIES_PER_SIGNAL = 30;

type Delivery = [userId: string, event: TradeEvent];

export const socketDeliveries: SignalKind<Delivery[]> = { topic: 'socket-deliveries' };

interface Taken {
  happening: Happening;
  /** Null for a request. */
  number: string | null;
  /** Null once the buyer's account is erased. */
  buyerId: string | null;
  staffIds: string[];
}

// The limit is hidden from the planner, which would otherwise plan anew each time.
// A request is erased with its buyer, and then has nobody to tell.
const takeOldest = compiledOnce<{ limit: number }, Taken>(
  ({ limit }) => sql`
    with taken as (
      delete from announcements where id = any (array(
        select id from announcements order by id limit (select ${limit}::int)
        for update skip locked))
      returning id, happenings
    )
    select happening, topic.number, topic.user_id as buyer_id,
      array(select id from users where ${worksFor(sql`topic.vendor_id`)}) as staff_ids
    from taken
    cross join json_array_elements(happenings) with ordinality listed (happening, place)
    left join lateral (
      select number, user_id, vendor_id from orders
      where id = (happening #>> '{change,orderId}')::uuid
      union all
      select null, user_id, vendor_id from service_requests
      where id = (happening #>> '{change,requestId}')::uuid
      limit 1
    ) topic on true
    order by taken.id, place`,
);

function changeOf({ happening: { change }, number }: Taken): TradeChange {
  return 'orderId' in change ? { ...change, number: number ?? '' } : change;
}

function deliveriesOf(taken: Taken): Delivery[] {
  const event = { ...changeOf(taken), by: taken.happening.by };
  const toStaff = taken.staffIds.map((id): Delivery => [id, { ...event, side: 'vendor' }]);
  return taken.buyerId ? [[taken.buyerId, { ...event, side: 'buyer' }], ...toStaff] : toStaff;
}

function relayOldest({ db, jobs }: Services): Promise<number> {
  return db.asJobs(async (tx) => {
    const all = await takeOldest(tx, { limit: ANNOUNCEMENTS_AT_ONCE });
    const notices = all.flatMap((taken) => {
      const change = changeOf(taken);
      const { by, occasion = occasionOf(change) } = taken.happening;
      return occasion ? [{ change, by, occasion }] : [];
    });
    const steps = [jobs.add(tx, noticeJob, notices.length > 0 ? [{ notices }] : [])];
    const deliveries = all.flatMap(deliveriesOf);
    while (deliveries.length > 0) {
      steps.push(sendSignal(tx, socketDeliveries, deliveries.splice(0, DELIVERIES_PER_SIGNAL)));
    }
    await tx.commitBehind(Promise.all(steps));
    return all.length;
  });
}

export const relayJob: Outbox = {
  name: 'relay',
  gatherMs: 20,
  batchSize: ANNOUNCEMENTS_AT_ONCE,
  workBatch: relayOldest,
};
