import type { IdentityProof } from '@tajhiz/contract';
import { violates } from '../db/sqlErrors';
import type { Tx } from '../db/transaction';
import { fieldRefusal, Refusal } from '../http/refusal';
import { queueMail } from '../mail/queueMail';
import type { Services } from '../services';
import { mailCode, redeemCode, type CodeSent } from './codes';
import { lockOwnAccount } from './credentials';
import { securityNotice } from './letters';
import { runTrial, withIdentityProof } from './proof';
import type { Actor } from './sessions';

/** Whether the new address is taken comes out only at confirmation, to the reader of its mail. */
export function startEmailChange(
  services: Services,
  actor: Actor,
  { newEmail, ...proof }: IdentityProof & { newEmail: string },
): Promise<CodeSent> {
  return withIdentityProof(services, actor, proof, async (tx, { id, email, language }) => {
    if (newEmail === email) throw fieldRefusal('newEmail', 'same_email');
    await tx
      .deleteFrom('emailedCodes')
      .where('userId', '=', id)
      .where('purpose', '=', 'new_email')
      .where('email', '<>', newEmail)
      .execute();
    return mailCode(services, tx, {
      email: newEmail,
      purpose: 'new_email',
      language,
      userId: id,
      attempts: [
        { email, kind: 'own_mail', source: actor.sessionId },
        { email: newEmail, kind: 'new_email_mail', source: id },
      ],
    });
  });
}

/** The address that the account is moving to, or '' when it is not. */
async function lockPendingEmail(tx: Tx, userId: string): Promise<string> {
  const pending = await tx
    .selectFrom('emailedCodes')
    .select('email')
    .where('userId', '=', userId)
    .where('purpose', '=', 'new_email')
    .forUpdate()
    .executeTakeFirst();
  return pending?.email ?? '';
}

export function confirmEmailChange(services: Services, actor: Actor, code: string): Promise<void> {
  const now = services.clock.now();
  return runTrial(services, {
    lock: async (tx) => ({
      account: await lockOwnAccount(tx, actor),
      newEmail: await lockPendingEmail(tx, actor.userId),
    }),
    attempt: ({ account }) => ({ email: account.email, kind: 'own_code', source: actor.sessionId }),
    isRight: (tx, { newEmail }) =>
      redeemCode(tx, { email: newEmail, code, purposes: ['new_email'] }, now),
    async ifRight(tx, { account, newEmail }) {
      await tx
        .updateTable('users')
        .set({ email: newEmail, emailVerifiedAt: now })
        .where('id', '=', account.id)
        .execute()
        .catch((error: unknown) => {
          throw violates(error, 'users_email_key') ? new Refusal('email_taken') : error;
        });
      await tx.deleteFrom('emailedCodes').where('email', '=', account.email).execute();
      await queueMail(services, tx, securityNotice('email_changed', account));
    },
    ifWrong: 'wrong_code',
  });
}
