import type { requestRoutes, RequestSummary, RequestThread } from '@tajhiz/contract';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import type { Services } from '../services';
import { countUnread, listRequests, readThread } from './readRequests';
import { buyerSide, vendorSide, type RequestSide } from './requestSide';
import { sendRequest } from './sendRequest';
import { closeRequest, markOpened, reply } from './thread';

type Change = (services: Services, tx: Tx, side: RequestSide, id: string) => Promise<void>;

interface ReplyParts {
  body: { message: string };
  headers: { 'idempotency-key'?: string };
}

async function list(
  { db }: Services,
  side: RequestSide,
  page: number,
): Promise<{ items: RequestSummary[] }> {
  return { items: await db.asUser(side.userId, (tx) => listRequests(tx, side, page)) };
}

function thread(
  services: Services,
  side: RequestSide,
  id: string,
  change?: Change,
): Promise<RequestThread> {
  if (!change) return readThread(services.db.member(side.userId), side, id);
  return services.db.asUser(side.userId, async (tx) => {
    await change(services, tx, side, id);
    return readThread(tx, side, id);
  });
}

function replying({ body, headers }: ReplyParts): Change {
  return (...where) => reply(...where, { message: body.message, key: headers['idempotency-key'] });
}

export const requestHandlers: HandlersFor<typeof requestRoutes> = {
  sendRequest: ({ actor, body, headers }, services) =>
    services.db.asUser(actor.userId, async (tx) => {
      const id = await sendRequest(services, tx, actor.userId, body, headers['idempotency-key']);
      return readThread(tx, buyerSide(actor), id);
    }),
  countUnreadRequests: ({ actor }, { db }) => countUnread(db.member(actor.userId), actor),

  listOwnRequests: ({ actor, query }, services) => list(services, buyerSide(actor), query.page),
  readOwnRequest: ({ actor, params }, services) => thread(services, buyerSide(actor), params.id),
  openOwnRequest: ({ actor, params }, services) =>
    thread(services, buyerSide(actor), params.id, markOpened),
  replyToOwnRequest: (request, services) =>
    thread(services, buyerSide(request.actor), request.params.id, replying(request)),
  closeOwnRequest: ({ actor, params }, services) =>
    thread(services, buyerSide(actor), params.id, closeRequest),

  listVendorRequests: ({ actor, query }, services) => list(services, vendorSide(actor), query.page),
  readVendorRequest: ({ actor, params }, services) =>
    thread(services, vendorSide(actor), params.id),
  openVendorRequest: ({ actor, params }, services) =>
    thread(services, vendorSide(actor), params.id, markOpened),
  replyToVendorRequest: (request, services) =>
    thread(services, vendorSide(request.actor), request.params.id, replying(request)),
  closeVendorRequest: ({ actor, params }, services) =>
    thread(services, vendorSide(actor), params.id, closeRequest),
};
