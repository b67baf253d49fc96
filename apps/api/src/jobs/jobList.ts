import { backupExpiry } from '../backup/keptBackups';
import { credentialSweep } from '../accounts/sweep';
import { embeddedUpkeep } from '../db/upkeep';
import { mailJob } from '../mail/queueMail';
import type { JobKind, RecurringJob } from './job';

export const jobKinds: JobKind<object>[] = [mailJob];

export const recurringJobs: RecurringJob[] = [backupExpiry, credentialSweep, embeddedUpkeep];
