/** Turns queued notices into a push for each device and a mail for each address that wants one. */
import type { TradeChange, TradeSide } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { inBatches } from '../jobs/inBatches';
import type { JobKind } from '../jobs/job';
import type { Letter } from '../mail/letter';
import { queueMail } from '../mail/queueMail';
import { readOrders } from '../ordering/readOrders';
import type { Services } from '../services';
import {
  holdOffErasure,
  readRecipients,
  usersAmong,
  vendorStaff,
  type Recipient,
} from './audience';
import { channelsFor, kindOf, type QueuedNotice } from './occasions';
import { pushJob, type QueuedPush } from './push';
import { mailWording, pushWording, type NoticeTopic } from './wording';

interface NoticeBundle {
  notices: QueuedNotice[];
}

function topicIdOf(change: TradeChange): string {
  return 'orderId' in change ? change.orderId : change.requestId;
}

async function readTopics(tx: Tx, notices: QueuedNotice[]): Promise<Map<string, NoticeTopic>> {
  const ids = notices.map(({ change }) => topicIdOf(change));
  const [orders, { rows: requests }] = await Promise.all([
    readOrders(tx, (all) => all.where(sql<boolean>`id = any(${ids}::uuid[])`)),
    sql<NoticeTopic>`
      select r.id, r.user_id, r.vendor_id, v.name as vendor_name
      from service_requests r join vendors v on v.id = r.vendor_id
      where r.id = any(${ids}::uuid[])`.execute(tx),
  ]);
  return new Map([...orders, ...requests].map((topic) => [topic.id, topic]));
}

function address(
  notice: QueuedNotice,
  topic: NoticeTopic,
  side: TradeSide,
  { id: userId, email, language, tokens, muted }: Recipient,
): { pushes: QueuedPush[]; letters: Letter[] } {
  const { change, by, occasion } = notice;
  const channels = channelsFor(notice, side).filter(
    (channel) => !muted.includes(`${kindOf(change, side)} ${channel}`),
  );
  const voice = { occasion, topic, side, language };
  const vendorId = side === 'vendor' ? topic.vendorId : null;
  return {
    pushes: (channels.includes('push') ? tokens : []).map((token) => ({
      userId,
      vendorId,
      token,
      event: { ...change, by, side },
      ...pushWording(voice),
    })),
    letters:
      email && channels.includes('email')
        ? [{ to: email, userId, language, ...mailWording(voice) }]
        : [],
  };
}

function fanOut(jobs: readonly NoticeBundle[], services: Services): Promise<void> {
  const notices = jobs.flatMap((job) => job.notices);
  return services.db.asJobs(async (tx) => {
    const topics = await readTopics(tx, notices);
    const buyerIds = [...topics.values()].map(({ userId }) => userId);
    const vendorIds = [...topics.values()].map(({ vendorId }) => vendorId);
    const [, buyers, staff] = await Promise.all([
      holdOffErasure(tx, buyerIds),
      readRecipients(usersAmong(tx, buyerIds)),
      readRecipients(vendorStaff(tx, vendorIds)),
    ]);
    const addressed = notices.flatMap((notice) => {
      // A request is erased with its buyer.
      const topic = topics.get(topicIdOf(notice.change));
      if (!topic) return [];
      return [
        ...buyers
          .filter((user) => user.id === topic.userId)
          .map((user) => address(notice, topic, 'buyer', user)),
        ...staff
          .filter((user) => user.vendorId === topic.vendorId)
          .map((user) => address(notice, topic, 'vendor', user)),
      ];
    });
    const pushes = addressed.flatMap((one) => one.pushes);
    const letters = addressed.flatMap((one) => one.letters);
    await tx.commitBehind(
      Promise.all([services.jobs.add(tx, pushJob, pushes), queueMail(services, tx, ...letters)]),
    );
  });
}

/** It waits for the next poll, so that a run of checkouts is worked in batches. */
export const noticeJob: JobKind<NoticeBundle> = { name: 'notice', run: inBatches(fanOut) };
