import type { NewRequest } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { fieldRefusal, found, Refusal } from '../http/refusal';
import { announce } from '../notices/announce';
import type { Services } from '../services';
import { buyerSide } from './requestSide';
import { appendMessage, closeRequest, LOCKED_COLUMNS, requestHappening } from './thread';
import { checkHourlyLimit, lockWriter, requestPostedWith } from './writer';

/** A vendor who has been hidden still answers for its orders. */
async function vendorAskedIn(tx: Tx, userId: string, body: NewRequest): Promise<string> {
  const { rows } = await sql<{ vendorId: string; available: boolean }>`
    select l.vendor_id, l.active and v.visible as available
    from listings l join vendors v on v.id = l.vendor_id where l.id = ${body.listingId ?? null}
    union all
    select f.vendor_id, f.active and p.active and v.visible
    from offers f join products p on p.id = f.product_id join vendors v on v.id = f.vendor_id
    where f.id = ${body.offerId ?? null}
    union all
    select vendor_id, true from orders where id = ${body.orderId ?? null} and user_id = ${userId}
  `.execute(tx);
  const topic = found(rows[0]);
  if (!topic.available) throw new Refusal('topic_withdrawn');
  return topic.vendorId;
}

/** Opens a request, or adds to the open one on the same topic. Returns its id. */
export async function sendRequest(
  services: Services,
  tx: Tx,
  userId: string,
  body: NewRequest,
  key: string | undefined,
): Promise<string> {
  const writer = await lockWriter(tx, userId);
  const postedIn = await requestPostedWith(tx, userId, key);
  if (postedIn) return postedIn;

  const { listingId, orderId, offerId, message, contactMethod, budgetMad } = body;
  const vendorId = await vendorAskedIn(tx, userId, body);
  const contactDetail = contactMethod === 'in_app' ? null : writer[contactMethod];
  if (contactMethod === 'phone' && !contactDetail) throw fieldRefusal('contactMethod', 'no_phone');
  const contact = { senderName: writer.name, contactMethod, contactDetail };

  const open = await tx
    .selectFrom('serviceRequests')
    .select(LOCKED_COLUMNS)
    .where('userId', '=', userId)
    .where(sql`coalesce(listing_id, order_id, offer_id)`, '=', listingId ?? orderId ?? offerId)
    .where(sql<boolean>`status <> 'closed'`)
    .forNoKeyUpdate()
    .executeTakeFirst();
  // The back office may have given the listing to another vendor since.
  if (open && open.vendorId !== vendorId)
    await closeRequest(services, tx, buyerSide({ userId }), open.id);
  else if (open) {
    const latestChoices = { ...contact, ...(budgetMad && { budgetMad }) };
    await appendMessage(services, tx, buyerSide({ userId }), open, { message, key }, latestChoices);
    return open.id;
  }

  const now = services.clock.now();
  await checkHourlyLimit(tx, userId, 'requests', now);
  const request = await tx
    .insertInto('serviceRequests')
    .values({ ...body, ...contact, userId, vendorId, sendKey: key, createdAt: now, updatedAt: now })
    .returning(LOCKED_COLUMNS)
    .executeTakeFirstOrThrow();
  await announce(services, tx, requestHappening('request.created', request, 'buyer'));
  return request.id;
}
