import { MINUTE_MS } from '@tajhiz/rules';
import type { RecurringJob } from '../jobs/job';
import { codeCutoff } from './codes';
import { endExpiredSessions } from './sessions';

/** Codes and tallies name addresses that may have no account, so they go as soon as they lapse. */
export const credentialSweep: RecurringJob = {
  name: 'credential-sweep',
  everyMs: 10 * MINUTE_MS,
  async run({ db, clock }) {
    const now = clock.now();
    await db.asSignIn((tx) =>
      tx.deleteFrom('emailedCodes').where('sentAt', '<=', codeCutoff(now)).execute(),
    );
    await db.asSignIn((tx) =>
      tx.deleteFrom('attemptTallies').where('resetsAt', '<=', now).execute(),
    );
    await db.asSignIn((tx) => endExpiredSessions(tx, now));
  },
};
