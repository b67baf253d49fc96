import type { securityRoutes, SignedInDevice } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { Refusal } from '../http/refusal';
import { queueMail } from '../mail/queueMail';
import type { Services } from '../services';
import { mailCode } from './codes';
import { evictSessions, lockOwnAccount, storePasswordHash } from './credentials';
import { confirmEmailChange, startEmailChange } from './emailChange';
import { securityNotice } from './letters';
import { readProfile, type ProfileRow } from './profile';
import { withIdentityProof } from './proof';
import { hashPassword } from './secrets';
import { endSessions, idleCutoff, type Actor } from './sessions';

const MAX_LISTED_DEVICES = 100;

type DeviceRow = Omit<SignedInDevice, 'createdAt' | 'lastUsedAt'> &
  Record<'createdAt' | 'lastUsedAt', Date>;

async function readDevices(tx: Tx, actor: Actor, now: Date): Promise<{ items: DeviceRow[] }> {
  const items = await tx
    .selectFrom('deviceSessions')
    .select(['id', 'deviceName as name', 'createdAt', 'lastUsedAt'])
    .select(sql<boolean>`id = ${actor.sessionId}`.as('isCurrent'))
    .where('userId', '=', actor.userId)
    .where('lastUsedAt', '>', idleCutoff(now))
    .orderBy('isCurrent', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_LISTED_DEVICES)
    .execute();
  return { items };
}

function ownProfile({ db }: Services, { userId }: Actor): Promise<ProfileRow> {
  return db.asUser(userId, (tx) => readProfile(tx, userId));
}

export const securityHandlers: HandlersFor<typeof securityRoutes> = {
  sendConfirmationCode: ({ actor }, services) =>
    services.db.asSignIn(async (tx) => {
      const { id, email, language } = await lockOwnAccount(tx, actor);
      return mailCode(services, tx, {
        email,
        purpose: 'confirmation',
        language,
        userId: id,
        attempts: [{ email, kind: 'own_mail', source: actor.sessionId }],
      });
    }),

  // Any proof by code verifies the address, so there is nothing more to do.
  async verifyEmail({ actor, body }, services) {
    await withIdentityProof(services, actor, body, async () => {});
    return ownProfile(services, actor);
  },

  startEmailChange: ({ actor, body }, services) => startEmailChange(services, actor, body),

  async confirmEmailChange({ actor, body }, services) {
    await confirmEmailChange(services, actor, body.code);
    return ownProfile(services, actor);
  },

  async savePassword({ actor, body }, services) {
    const hash = await hashPassword(body.newPassword);
    await withIdentityProof(services, actor, body, async (tx, account) => {
      await storePasswordHash(tx, account.authId, hash);
      await evictSessions(tx, account.id, actor.sessionId);
      if (account.emailVerifiedAt) {
        await queueMail(services, tx, securityNotice('password_changed', account));
      }
    });
    return ownProfile(services, actor);
  },

  listDevices: ({ actor }, { db, clock }) =>
    db.asSignIn((tx) => readDevices(tx, actor, clock.now())),

  signOutDevice: ({ actor, params }, { db, clock }) =>
    db.asSignIn(async (tx) => {
      if (!(await endSessions(tx, actor.userId, { only: params.id }))) {
        throw new Refusal('not_found');
      }
      return readDevices(tx, actor, clock.now());
    }),

  signOutOtherDevices: ({ actor }, { db, clock }) =>
    db.asSignIn(async (tx) => {
      await lockOwnAccount(tx, actor);
      await evictSessions(tx, actor.userId, actor.sessionId);
      return readDevices(tx, actor, clock.now());
    }),
};
