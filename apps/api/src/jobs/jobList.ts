import { backupExpiry } from '../backup/keptBackups';
import { credentialSweep } from '../accounts/sweep';
import { embeddedUpkeep } from '../db/upkeep';
import { erasureJob } from '../erasure/erasureJob';
import { mailJob } from '../mail/queueMail';
import { noticeJob } from '../notices/fanOut';
import { pushJob, receiptJob } from '../notices/push';
import { relayJob } from '../notices/relay';
import { socketSweep } from '../notices/socket';
import { recordCountFolding } from '../office/recordCounts';
import type { JobKind, Outbox, RecurringJob } from './job';

export const jobKinds: JobKind<object>[] = [mailJob, noticeJob, pushJob, receiptJob];

export const outboxes: Outbox[] = [relayJob];

export const recurringJobs: RecurringJob[] = [
  backupExpiry,
  credentialSweep,
  embeddedUpkeep,
  erasureJob,
  recordCountFolding,
  socketSweep,
];
