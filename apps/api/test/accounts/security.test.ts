import { sessionIdOf } from '@tajhiz/contract';
import { describe, expect, it, vi } from 'vitest';
import { sessionsEnded } from '../../src/accounts/sessions';
import { setAdministrator } from '../../src/commands/admin';
import { freshEmail, listenAs, mailedCode, newBuyer, signedUpUser } from '../support';
import { serverForFile } from '../support/serverForFile';
import { anotherCode, outcomeOf, signInCode, tally } from './helpers';

const server = await serverForFile();
const signIn = (body) => server.guest.signIn({ body });
const newPassword = 'the new password';

async function onAnotherDevice({ email, password }, deviceName) {
  return server.caller((await signIn({ email, password, deviceName })).token);
}

async function confirmationCode({ api, email }) {
  await api.sendConfirmationCode();
  return mailedCode(server, email);
}

it('verifies the address from its own session, and keeps the password', async () => {
  const user = await signedUpUser(server);
  const code = await confirmationCode(user);
  const verify = (typed) => user.api.verifyEmail({ body: { code: typed } });
  await expect(verify(anotherCode(code))).rejects.toMatchObject({ fields: { code: 'wrong_code' } });
  expect(await verify(code)).toMatchObject({ emailVerified: true, hasPassword: true });
});

describe('changing the password', () => {
  it('needs the current one, signs out the other devices and tells the owner', async () => {
    const user = await newBuyer(server);
    const tablet = await onAnotherDevice(user);
    await expect(
      user.api.savePassword({ body: { password: 'wrong', newPassword } }),
    ).rejects.toMatchObject({ status: 422, fields: { password: 'wrong_password' } });

    await user.api.savePassword({ body: { password: user.password, newPassword } });
    expect(await outcomeOf(user.api.readProfile())).toBe('ok');
    expect(await outcomeOf(tablet.readProfile())).toBe('session_gone');
    expect(await outcomeOf(signIn({ email: user.email, password: newPassword }))).toBe('ok');
    expect(await server.mailTo(user.email)).toMatchObject([
      { subject: 'Votre mot de passe a été modifié' },
    ]);
  });

  it('takes a sign-in code from someone who has none', async () => {
    const email = freshEmail();
    const api = server.caller(
      (await signIn({ email, code: await signInCode(server, email) })).token,
    );
    const body = { code: await signInCode(server, email), newPassword };
    expect(await api.savePassword({ body })).toMatchObject({ hasPassword: true });
    expect(await outcomeOf(api.savePassword({ body }))).toBe('wrong_code');
  });

  it('limits guesses made from a session, which a stranger cannot use up', async () => {
    const { api, email, password } = await newBuyer(server);
    await tally(10, () => signIn({ email, password: 'guess' }));
    await api.savePassword({ body: { password, newPassword } });
    expect(await tally(12, () => api.savePassword({ body: { password, newPassword } }))).toEqual({
      wrong_password: 10,
      too_many_attempts: 2,
    });
  });
});

describe('changing the email', () => {
  async function start({ api, password }, newEmail) {
    await api.startEmailChange({ body: { newEmail, password } });
    return { body: { code: await mailedCode(server, newEmail) } };
  }

  it('takes effect once confirmed at the new address, with notice to the old', async () => {
    const user = await newBuyer(server);
    const newEmail = freshEmail();
    const confirmation = await start(user, newEmail);
    expect((await user.api.readProfile()).email).toBe(user.email);

    expect(await user.api.confirmEmailChange(confirmation)).toMatchObject({
      email: newEmail,
      emailVerified: true,
    });
    const { password } = user;
    expect(await outcomeOf(signIn({ email: newEmail, password }))).toBe('ok');
    expect(await outcomeOf(signIn({ email: user.email, password }))).toBe('wrong_credentials');
    expect(await server.mailTo(user.email)).toMatchObject([
      { subject: 'L’adresse de votre compte a changé' },
    ]);
  });

  it('says that an address is taken only to the reader of its mail', async () => {
    const [user, holder] = [await newBuyer(server), await newBuyer(server)];
    const confirmation = await start(user, holder.email);
    expect(await outcomeOf(user.api.confirmEmailChange(confirmation))).toBe('email_taken');
  });

  it('takes only the latest code, and only from the account that asked', async () => {
    const [user, other] = [await newBuyer(server), await newBuyer(server)];
    const [abandoned, latest] = [await start(user, freshEmail()), await start(user, freshEmail())];
    expect(await outcomeOf(user.api.confirmEmailChange(abandoned))).toBe('wrong_code');
    expect(await outcomeOf(other.api.confirmEmailChange(latest))).toBe('wrong_code');
    expect(await outcomeOf(user.api.confirmEmailChange(latest))).toBe('ok');
  });

  it('leaves the code unspent when the change is refused', async () => {
    const user = await newBuyer(server);
    const code = await confirmationCode(user);
    const change = (newEmail) => user.api.startEmailChange({ body: { newEmail, code } });
    await expect(change(user.email)).rejects.toMatchObject({ fields: { newEmail: 'same_email' } });
    expect(await outcomeOf(change(freshEmail()))).toBe('ok');
  });
});

it('lists devices, signs out one or the rest, and announces each ended session', async () => {
  const heard = vi.fn();
  server.services.signals.on(sessionsEnded, heard);
  const [user, stranger] = [await newBuyer(server), await newBuyer(server)];
  const till = await onAnotherDevice(user, 'Caisse');
  const office = await onAnotherDevice(user, 'Bureau');
  const { items } = await user.api.listDevices();
  expect(items.map(({ name, isCurrent }) => [name, isCurrent])).toEqual([
    [null, true],
    ['Bureau', false],
    ['Caisse', false],
  ]);

  const params = { id: items[2].id };
  expect(await outcomeOf(stranger.api.signOutDevice({ params }))).toBe('not_found');
  expect((await user.api.signOutDevice({ params })).items).toHaveLength(2);
  expect(await outcomeOf(till.readProfile())).toBe('session_gone');
  expect((await user.api.signOutOtherDevices()).items).toEqual([items[0]]);
  expect(await outcomeOf(office.readProfile())).toBe('session_gone');
  await user.api.signOut();
  expect(await outcomeOf(user.api.readProfile())).toBe('session_gone');

  await expect
    .poll(() => heard.mock.calls.flatMap(([{ sessionIds }]) => sessionIds))
    .toEqual(items.map(({ id }) => id).reverse());
});

it('ends a session by its id alone, which does not open it', async () => {
  const { api, token } = await signedUpUser(server);
  const id = sessionIdOf(token);
  expect(await outcomeOf(server.caller(`${id}.`).readProfile())).toBe('session_gone');
  const socket = await listenAs(server, { token });
  expect(await tally(2, () => server.guest.endSessionById({ params: { id } }))).toEqual({ ok: 2 });
  expect(await outcomeOf(api.readProfile())).toBe('session_gone');
  await socket.closed;
});

it('appoints an administrator without trusting whoever registered the address', async () => {
  const { email, password, api } = await signedUpUser(server);
  await setAdministrator(server.services, email, true);
  expect(await outcomeOf(api.readProfile())).toBe('session_gone');
  expect(await outcomeOf(signIn({ email, password }))).toBe('wrong_credentials');
  const { user, token } = await signIn({ email, code: await signInCode(server, email) });
  expect(user.isAdmin).toBe(true);

  await setAdministrator(server.services, email, false);
  expect((await server.caller(token).readProfile()).isAdmin).toBe(false);
});
