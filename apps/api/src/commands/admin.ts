import { emailField } from '@tajhiz/contract';
import { claimAddress } from '../accounts/credentials';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { readSettings } from '../settings';
import { withServices } from './lifetime';

/** In appointing, the operator vouches for the address: a first verification like any other. */
export async function setAdministrator(
  { db, clock }: Services,
  email: string,
  isAdmin: boolean,
): Promise<{ passwordDropped: boolean }> {
  const claim = isAdmin
    ? await db.asSignIn((tx) => claimAddress(tx, { email }, clock.now()))
    : null;
  const { numUpdatedRows } = await db.asOffice((tx) =>
    tx.updateTable('users').set({ isAdmin }).where('email', '=', email).executeTakeFirstOrThrow(),
  );
  if (numUpdatedRows === 0n) throw new OperatorError(`${email} has no account.`);
  return { passwordDropped: claim?.passwordDropped ?? false };
}

export function runAdmin(typed: string, { revoke }: { revoke?: boolean }): Promise<void> {
  const email = emailField.safeParse(typed).data;
  if (!email) throw new OperatorError(`${typed} is not an email address.`);
  return withServices(readSettings(process.env), async (services) => {
    const { passwordDropped } = await setAdministrator(services, email, !revoke);
    console.log(
      revoke
        ? `${email} is no longer an administrator.`
        : `${email} is an administrator, and can sign in to /office with an emailed code.`,
    );
    if (passwordDropped) {
      console.log('The address had not been verified, so its password and sessions were removed.');
    }
  });
}
