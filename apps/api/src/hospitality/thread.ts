/** Every change to a request after it is sent. The writer's row is locked before the request's. */
import type { RequestStatus, TradeChange, TradeSide } from '@tajhiz/contract';
import { shiftDate } from '@tajhiz/rules';
import type { Updateable } from 'kysely';
import type { ServiceRequests } from '../db/rows.generated';
import type { Tx } from '../db/transaction';
import { found, Refusal } from '../http/refusal';
import { announce } from '../notices/announce';
import type { Happening } from '../notices/occasions';
import { belongsTo } from '../ordering/orderSide';
import type { Services } from '../services';
import type { RequestSide } from './requestSide';
import { checkHourlyLimit, lockWriter, requestPostedWith } from './writer';

const MAX_REPLIES = 200;

export const LOCKED_COLUMNS = ['id', 'userId', 'vendorId', 'status', 'updatedAt'] as const;

interface LockedRequest {
  id: string;
  userId: string;
  vendorId: string;
  status: RequestStatus;
  updatedAt: Date;
}

export interface Post {
  message: string;
  key: string | undefined;
}

type RequestEvent = Extract<TradeChange, { requestId: string }>['type'];

export function requestHappening(
  type: RequestEvent,
  { id, status }: LockedRequest,
  by: TradeSide,
): Happening {
  return { change: { type, requestId: id, status }, by };
}

async function lockRequest(tx: Tx, side: RequestSide, id: string): Promise<LockedRequest> {
  return found(
    await tx
      .selectFrom('serviceRequests')
      .select(LOCKED_COLUMNS)
      .where('id', '=', id)
      .where(belongsTo(side))
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

function seenBy({ party }: RequestSide): Updateable<ServiceRequests> {
  return party === 'buyer' ? { unreadByBuyer: false } : { unreadByVendor: false };
}

/** Saves a change, and announces it together with the move of status that it makes. */
async function save(
  services: Services,
  tx: Tx,
  side: RequestSide,
  before: LockedRequest,
  columns: Updateable<ServiceRequests> & { status: RequestStatus },
  ...events: RequestEvent[]
): Promise<void> {
  await tx.updateTable('serviceRequests').set(columns).where('id', '=', before.id).execute();
  const after = { ...before, status: columns.status };
  const types = after.status === before.status ? events : [...events, 'request.status' as const];
  await announce(services, tx, ...types.map((type) => requestHappening(type, after, side.party)));
}

export async function appendMessage(
  services: Services,
  tx: Tx,
  side: RequestSide,
  request: LockedRequest,
  { message, key }: Post,
  columns: Updateable<ServiceRequests> = {},
): Promise<void> {
  if (request.status === 'closed') throw new Refusal('request_closed');
  const now = services.clock.now();
  await checkHourlyLimit(tx, side.userId, 'replies', now);
  const { count } = await tx
    .selectFrom('requestReplies')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('requestId', '=', request.id)
    .executeTakeFirstOrThrow();
  if (count >= MAX_REPLIES) throw new Refusal('request_full');

  // Servers' clocks differ a little, and a reply must never sort before what it answers.
  const at = now > request.updatedAt ? now : shiftDate(request.updatedAt, 1);
  const fromVendor = side.party === 'vendor';
  await tx
    .insertInto('requestReplies')
    .values({ requestId: request.id, byUserId: side.userId, fromVendor, message, sendKey: key, at })
    .execute();
  const news = fromVendor
    ? ({ status: 'answered', unreadByBuyer: true, unreadByVendor: false } as const)
    : { status: request.status, unreadByVendor: true };
  await save(services, tx, side, request, { ...columns, ...news, updatedAt: at }, 'request.reply');
}

export async function reply(
  services: Services,
  tx: Tx,
  side: RequestSide,
  id: string,
  post: Post,
): Promise<void> {
  await lockWriter(tx, side.userId);
  const request = await lockRequest(tx, side, id);
  const postedIn = await requestPostedWith(tx, side.userId, post.key);
  if (postedIn === id) return;
  if (postedIn) throw new Refusal('key_reused');
  await appendMessage(services, tx, side, request, post);
}

export async function markOpened(
  services: Services,
  tx: Tx,
  side: RequestSide,
  id: string,
): Promise<void> {
  const request = await lockRequest(tx, side, id);
  const status = side.party === 'vendor' && request.status === 'sent' ? 'read' : request.status;
  await save(services, tx, side, request, { ...seenBy(side), status });
}

export async function closeRequest(
  services: Services,
  tx: Tx,
  side: RequestSide,
  id: string,
): Promise<void> {
  const request = await lockRequest(tx, side, id);
  await save(services, tx, side, request, { ...seenBy(side), status: 'closed' });
}
