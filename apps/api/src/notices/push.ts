/** Expo answers a push with a ticket at once, and with a receipt once Apple or Google has it. */
import { PUSH_CHANNEL_ID, type TradeEvent } from '@tajhiz/contract';
import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk';
import { sql } from 'kysely';
import { inBatches } from '../jobs/inBatches';
import type { JobKind } from '../jobs/job';
import type { Services } from '../services';
import { expoClient } from './expoClient';

const RECEIPT_WAIT_SECONDS = 15 * 60;
const MAX_RESENDS = 3;

export interface QueuedPush {
  userId: string;
  /** The vendor for which the user gets it. */
  vendorId: string | null;
  token: string;
  title: string;
  body: string;
  event: TradeEvent;
  resends?: number;
}

interface SentPush extends QueuedPush {
  ticketId: string;
}

/** Expo's own messages quote tokens, so only its codes and statuses may reach the log. */
function withoutTokens(error: unknown): Error {
  const { code, statusCode, cause } = error as Partial<Record<string, { code?: string }>>;
  return new Error(`The push service failed: ${code ?? statusCode ?? cause?.code ?? 'bad answer'}`);
}

/** A push may wait out an outage, during which its user signs out or leaves the vendor. */
async function stillOwed({ db }: Services, pushes: readonly QueuedPush[]): Promise<QueuedPush[]> {
  const { rows } = await db.asJobs((tx) =>
    sql<Pick<QueuedPush, 'token' | 'userId' | 'vendorId'>>`
      select token, user_id, vendor_id from push_tokens join users on users.id = user_id
      where token = any(${pushes.map(({ token }) => token)})`.execute(tx),
  );
  return pushes.filter(({ token, userId, vendorId }) => {
    const holder = rows.find((row) => row.token === token);
    return holder?.userId === userId && (vendorId === null || holder.vendorId === vendorId);
  });
}

function messageOf({ token, title, body, event }: QueuedPush): ExpoPushMessage {
  const urgency = { sound: 'default', priority: 'high', channelId: PUSH_CHANNEL_ID } as const;
  return { to: token, title, body, data: { ...event }, ...urgency };
}

/** A ticket or an error for each message, in order. */
async function ticketsFor(
  expo: Expo,
  chunk: ExpoPushMessage[],
): Promise<(ExpoPushTicket | Error)[]> {
  try {
    return await expo.sendPushNotificationsAsync(chunk);
  } catch (error) {
    // One token of another Expo project fails its whole request, and must not hold up the rest.
    const mixed = (error as { code?: string }).code === 'PUSH_TOO_MANY_EXPERIENCE_IDS';
    if (!mixed || chunk.length === 1) return chunk.map(() => withoutTokens(error));
    return (await Promise.all(chunk.map((message) => ticketsFor(expo, [message])))).flat();
  }
}

/** Acts on an error ticket or receipt, and says whether sending again could help. */
async function heedRefusal(
  { db, log }: Services,
  { token }: QueuedPush,
  { details }: ExpoPushErrorReceipt,
): Promise<boolean> {
  const code = details?.error;
  if (code === 'MessageRateExceeded') return true;
  if (code === 'DeviceNotRegistered') {
    await db.asJobs((tx) => tx.deleteFrom('pushTokens').where('token', '=', token).execute());
  } else log.error({ code }, 'the push service refused a message');
  return false;
}

async function send(
  queued: readonly QueuedPush[],
  services: Services,
): Promise<Map<QueuedPush, Error>> {
  const failures = new Map<QueuedPush, Error>();
  const pushes = await stillOwed(services, queued);
  if (pushes.length === 0) return failures;
  const expo = await expoClient(services);
  const chunks = expo.chunkPushNotifications(pushes.map(messageOf));
  const tickets = (await Promise.all(chunks.map((chunk) => ticketsFor(expo, chunk)))).flat();
  const sent: SentPush[] = [];
  for (const [index, ticket] of tickets.entries()) {
    const push = pushes[index] as QueuedPush;
    if (ticket instanceof Error) failures.set(push, ticket);
    else if (ticket.status === 'ok') sent.push({ ...push, ticketId: ticket.id });
    else if (await heedRefusal(services, push, ticket)) {
      failures.set(push, new Error('The device is getting too many pushes'));
    }
  }
  await services.db.asJobs((tx) =>
    services.jobs.add(tx, receiptJob, sent, { delaySeconds: RECEIPT_WAIT_SECONDS }),
  );
  return failures;
}

async function checkReceipts(
  sent: readonly SentPush[],
  services: Services,
): Promise<Map<SentPush, Error>> {
  const expo = await expoClient(services);
  const chunks = expo.chunkPushNotificationReceiptIds(sent.map(({ ticketId }) => ticketId));
  const answers = await Promise.all(
    chunks.map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
  ).catch((error: unknown) => Promise.reject(withoutTokens(error)));
  const receipts = new Map(answers.flatMap((answer) => Object.entries(answer)));
  const failures = new Map<SentPush, Error>();
  for (const push of sent) {
    const receipt = receipts.get(push.ticketId);
    if (!receipt) failures.set(push, new Error('The push has no receipt yet'));
    if (receipt?.status !== 'error' || !(await heedRefusal(services, push, receipt))) continue;
    const resends = (push.resends ?? 0) + 1;
    if (resends > MAX_RESENDS) continue;
    await services.db.asJobs((tx) =>
      services.jobs.add(tx, pushJob, [{ ...push, resends }], { delaySeconds: 30 * 2 ** resends }),
    );
  }
  return failures;
}

export const pushJob: JobKind<QueuedPush> = { name: 'push', urgent: true, run: inBatches(send) };
export const receiptJob: JobKind<SentPush> = {
  name: 'push-receipt',
  run: inBatches(checkReceipts),
};
