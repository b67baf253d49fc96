import type { signInRoutes } from '@tajhiz/contract';
import type { Language } from '@tajhiz/rules';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { found, Refusal } from '../http/refusal';
import { queueMail } from '../mail/queueMail';
import type { Services } from '../services';
import {
  claimAddress,
  evictSessions,
  lockAccount,
  openAccount,
  storePasswordHash,
} from './credentials';
import { securityNotice } from './letters';
import { readProfile, type ProfileRow } from './profile';
import { checkPassword, runTrial, sendPublicCode, withMailboxProof } from './proof';
import { hashPassword } from './secrets';
import { endSession, openSession } from './sessions';

interface Arrival {
  email: string;
  language?: Language;
  deviceName: string | null;
}

interface Admission {
  userId: string;
  token: string;
  passwordDropped: boolean;
}

async function letIn(
  { clock }: Services,
  tx: Tx,
  userId: string,
  { language, deviceName }: Arrival,
): Promise<Admission> {
  if (language) await tx.updateTable('users').set({ language }).where('id', '=', userId).execute();
  const token = await openSession(tx, userId, deviceName, clock.now());
  return { userId, token, passwordDropped: false };
}

async function greet(
  { db }: Services,
  { userId, ...admission }: Admission,
): Promise<Omit<Admission, 'userId'> & { user: ProfileRow }> {
  return { ...admission, user: await db.asUser(userId, (tx) => readProfile(tx, userId)) };
}

async function admitByPassword(
  services: Services,
  arrival: Arrival,
  password: string,
  ip: string,
): Promise<Admission> {
  const { email } = arrival;
  return runTrial(services, {
    lock: (tx) => lockAccount(tx, { email }),
    attempt: () => ({ email, kind: 'password', source: ip }),
    isRight: await checkPassword(services, { email }, password),
    ifRight: (tx, account) => letIn(services, tx, found(account).id, arrival),
    ifWrong: 'wrong_credentials',
  });
}

function admitByCode(
  services: Services,
  arrival: Arrival,
  code: string,
  ip: string,
): Promise<Admission> {
  const proof = { email: arrival.email, purpose: 'sign_in', code, ip } as const;
  return withMailboxProof(services, proof, async (tx) => {
    const { account, passwordDropped } = await claimAddress(tx, arrival, services.clock.now());
    return { ...(await letIn(services, tx, account.id, arrival)), passwordDropped };
  });
}

export const signInHandlers: HandlersFor<typeof signInRoutes> = {
  async signUp({ body }, services) {
    const hash = await hashPassword(body.password);
    const admission = await services.db.asSignIn(async (tx) => {
      const account = await openAccount(tx, { email: body.email, createdAt: services.clock.now() });
      if (!account) throw new Refusal('email_taken', { fields: { email: 'email_taken' } });
      await storePasswordHash(tx, account.authId, hash);
      return letIn(services, tx, account.id, body);
    });
    return greet(services, admission);
  },

  async signIn({ body, ip }, services) {
    const { password, code = '' } = body;
    const admission = await (password === undefined
      ? admitByCode(services, body, code, ip)
      : admitByPassword(services, body, password, ip));
    return greet(services, admission);
  },

  sendSignInCode: ({ body, ip }, services) =>
    sendPublicCode(services, { ...body, purpose: 'sign_in', ip }),

  async resetPassword({ body, ip }, services) {
    const hash = await hashPassword(body.newPassword);
    const proof = { email: body.email, purpose: 'sign_in', code: body.code, ip } as const;
    const admission = await withMailboxProof(services, proof, async (tx, existing) => {
      const { account } = await claimAddress(tx, body, services.clock.now());
      await storePasswordHash(tx, account.authId, hash);
      await evictSessions(tx, account.id);
      if (existing) await queueMail(services, tx, securityNotice('password_changed', account));
      return letIn(services, tx, account.id, body);
    });
    return greet(services, admission);
  },

  async signOut({ actor }, { db }) {
    await db.asSignIn((tx) => endSession(tx, actor.sessionId));
    return {};
  },

  async endSessionById({ params }, { db }) {
    await db.asSignIn((tx) => endSession(tx, params.id));
    return {};
  },
};
