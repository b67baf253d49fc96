import type { Tx } from '../db/transaction';
import type { JobKind } from '../jobs/job';
import type { Services } from '../services';
import type { Letter } from './letter';
import { postLetter } from './postbox';

export const mailJob: JobKind<Letter> = {
  name: 'mail',
  urgent: true,
  run: (letter, services) => postLetter(services, letter),
};

/** The letters leave once the transaction commits. A mail outage only delays them. */
export function queueMail({ jobs }: Services, tx: Tx, ...letters: Letter[]): Promise<void> {
  return jobs.add(tx, mailJob, letters);
}
