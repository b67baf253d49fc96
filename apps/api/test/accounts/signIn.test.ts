import { DAY_MS, MINUTE_MS } from '@tajhiz/rules';
import { describe, expect, it } from 'vitest';
import { credentialSweep } from '../../src/accounts/sweep';
import { freshEmail, mailedCode, newBuyer, signedUpUser, TEST_PASSWORD } from '../support';
import { serverForFile } from '../support/serverForFile';
import { anotherCode, outcomeOf, signInCode, tally } from './helpers';

const server = await serverForFile('empty', { TRUST_PROXY: '127.0.0.1' });
const signIn = (body) => server.guest.signIn({ body });
const from = (ip) => ({ 'x-forwarded-for': ip });
const signInFrom = (ip, body) => outcomeOf(server.guest.signIn({ body, headers: from(ip) }));

describe('a password', () => {
  it('opens an account and signs in to it, however the email is typed', async () => {
    const body = {
      email: ' Achats@Example.TEST ',
      password: 'cafe\u0301 du matin',
      language: 'ar',
    };
    const { token, user } = await server.guest.signUp({ body });
    expect(user).toMatchObject({
      email: 'achats@example.test',
      language: 'ar',
      emailVerified: false,
      hasPassword: true,
      isComplete: false,
    });
    const again = await signIn({ email: 'achats@example.test', password: 'café du matin' });
    expect(again.user).toEqual(user);

    const [{ hash }] = await server.sql('select hash from passwords');
    expect(hash).toMatch(/^\$argon2id\$/);
    const sessions = await server.sql(`select encode(token_hash, 'escape') from device_sessions`);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  it('gives one account to parallel sign-ups', async () => {
    const body = { email: freshEmail(), password: TEST_PASSWORD };
    expect(await tally(5, () => server.guest.signUp({ body }))).toEqual({ ok: 1, email_taken: 4 });
  });

  it('is refused beside its field when it is short or missing', async () => {
    const email = freshEmail();
    await expect(server.guest.signUp({ body: { email, password: 'short' } })).rejects.toMatchObject(
      {
        status: 422,
        fields: { password: 'password_too_short' },
      },
    );
    await expect(signIn({ email })).rejects.toMatchObject({ fields: { password: 'required' } });
  });

  it('gets one answer for a wrong guess, an unknown address and an account without one', async () => {
    const codeOnly = freshEmail();
    await signIn({ email: codeOnly, code: await signInCode(server, codeOnly) });
    for (const email of [(await signedUpUser(server)).email, freshEmail(), codeOnly]) {
      await expect(signIn({ email, password: 'not this one' })).rejects.toMatchObject({
        status: 422,
        code: 'wrong_credentials',
        fields: { password: 'wrong_credentials' },
      });
    }
  });
});

describe('an emailed code', () => {
  it('opens a verified account for a new address, and works once', async () => {
    const email = freshEmail();
    const code = await signInCode(server, email);
    expect(await tally(4, () => signIn({ email, code }))).toEqual({ ok: 1, wrong_code: 3 });
    const { user } = await signIn({ email, code: await signInCode(server, email) });
    expect(user).toMatchObject({ emailVerified: true, hasPassword: false });
  });

  it('is sent alike to known and unknown addresses, once a minute, in their language', async () => {
    const known = await newBuyer(server);
    await known.api.saveLanguage({ body: { language: 'ar' } });
    const unknown = freshEmail();
    for (const email of [known.email, unknown]) {
      const ask = () => server.guest.sendSignInCode({ body: { email } });
      expect(await Promise.all([ask(), ask(), ask()])).toEqual(
        Array(3).fill({ resendInSeconds: 60 }),
      );
    }
    expect(await server.mailTo(known.email)).toMatchObject([{ subject: 'رمز تسجيل الدخول' }]);
    expect(await server.mailTo(unknown)).toMatchObject([{ subject: 'Votre code de connexion' }]);
  });

  it('expires after ten minutes, and with the next code', async () => {
    const email = freshEmail();
    const first = await signInCode(server, email);
    server.clock.advance(MINUTE_MS);
    const second = await signInCode(server, email);
    expect(await outcomeOf(signIn({ email, code: first }))).toBe('wrong_code');
    server.clock.advance(10 * MINUTE_MS);
    expect(await outcomeOf(signIn({ email, code: second }))).toBe('wrong_code');
  });

  it.each([
    [4, 'ok'],
    [5, 'wrong_code'],
  ])('after %i parallel wrong tries, answers %s to the right one', async (tries, outcome) => {
    const email = freshEmail();
    const code = await signInCode(server, email);
    await tally(tries, () => signIn({ email, code: anotherCode(code) }));
    expect(await outcomeOf(signIn({ email, code }))).toBe(outcome);
  });

  it('does not sign in when it was sent for another purpose', async () => {
    const { api, email } = await newBuyer(server);
    await api.sendConfirmationCode();
    const code = await mailedCode(server, email);
    expect(await outcomeOf(signIn({ email, code }))).toBe('wrong_code');
  });
});

describe('attempt limits', () => {
  it('judge ten of thirty parallel guesses, for known and unknown addresses alike', async () => {
    for (const email of [(await signedUpUser(server)).email, freshEmail()]) {
      expect(await tally(30, (n) => signIn({ email, password: `guess ${n}` }))).toEqual({
        wrong_credentials: 10,
        too_many_attempts: 20,
      });
    }
  });

  it('never count a right password', async () => {
    const { email, password } = await signedUpUser(server);
    expect(await tally(15, () => signIn({ email, password }))).toEqual({ ok: 15 });
  });

  it('lock out the stranger for a quarter of an hour, and not the owner', async () => {
    const { email, password } = await newBuyer(server);
    for (let n = 0; n < 10; n++) await signInFrom(`2001:db8::${n}`, { email, password: 'guess' });
    expect(await signInFrom('2001:db8::99', { email, password })).toBe('too_many_attempts');
    expect(await signInFrom('192.0.2.1', { email, password })).toBe('ok');
    server.clock.advance(15 * MINUTE_MS);
    expect(await signInFrom('2001:db8::99', { email, password })).toBe('ok');
  });

  it('stop guesses from many places, and leave the owner their password', async () => {
    const { email, password } = await newBuyer(server);
    const guess = (n) =>
      server.guest.signIn({ body: { email, code: '000000' }, headers: from(`192.0.2.${n}`) });
    expect(await tally(30, guess)).toEqual({ wrong_code: 25, too_many_attempts: 5 });
    expect(await outcomeOf(signIn({ email, password }))).toBe('ok');
  });

  it('stop one source from flooding a mailbox', async () => {
    const body = { email: freshEmail() };
    for (let n = 0; n < 6; n++) {
      await server.guest.sendSignInCode({ body });
      server.clock.advance(MINUTE_MS);
    }
    expect(await outcomeOf(server.guest.sendSignInCode({ body }))).toBe('too_many_attempts');
    await server.guest.sendSignInCode({ body, headers: from('192.0.2.1') });
    expect(await server.mailTo(body.email)).toHaveLength(7);
  });
});

describe('a first verification from outside the account', () => {
  it('takes the password, sessions and pending change of whoever registered the address', async () => {
    const { email, password, api, id } = await signedUpUser(server);
    await api.startEmailChange({ body: { newEmail: freshEmail(), password } });

    const owner = await signIn({ email, code: await signInCode(server, email) });
    expect(owner).toMatchObject({ passwordDropped: true, user: { id, hasPassword: false } });
    expect(await outcomeOf(api.readProfile())).toBe('session_gone');
    expect(await outcomeOf(signIn({ email, password }))).toBe('wrong_credentials');
    expect(await server.sql('select from emailed_codes where user_id = $1', [id])).toEqual([]);
  });

  it('leaves no way in to a password sign-in or change that races it', async () => {
    const { email, password, api, id } = await signedUpUser(server);
    const code = await signInCode(server, email);
    await Promise.all([
      tally(5, () => signIn({ email, password })),
      outcomeOf(api.savePassword({ body: { password, newPassword: 'still my account' } })),
      signIn({ email, code, deviceName: 'Owner' }),
    ]);
    const left = await server.sql(
      `select device_name, hash from device_sessions join users on users.id = user_id
       left join passwords using (auth_id) where user_id = $1`,
      [id],
    );
    expect(left).toEqual([{ deviceName: 'Owner', hash: null }]);
  });

  it('takes nothing from an account that is already verified', async () => {
    const { email, api } = await newBuyer(server);
    const { passwordDropped } = await signIn({ email, code: await signInCode(server, email) });
    expect([passwordDropped, (await api.readProfile()).hasPassword]).toEqual([false, true]);
  });
});

it('resets a forgotten password by code, and signs out every device', async () => {
  const { email, password, api } = await newBuyer(server);
  const body = { email, code: await signInCode(server, email), newPassword: 'the new password' };
  const { token } = await server.guest.resetPassword({ body });

  expect(await outcomeOf(server.caller(token).readProfile())).toBe('ok');
  expect(await outcomeOf(api.readProfile())).toBe('session_gone');
  expect(await outcomeOf(signIn({ email, password }))).toBe('wrong_credentials');
  expect(await outcomeOf(signIn({ email, password: body.newPassword }))).toBe('ok');
  expect((await server.mailTo(email)).at(-1).subject).toBe('Votre mot de passe a été modifié');
});

it('ends a session after 90 days without use, and sweeps away what has lapsed', async () => {
  const [idle, active] = [await signedUpUser(server), await signedUpUser(server)];
  server.clock.advance(60 * DAY_MS);
  await active.api.readProfile();
  server.clock.advance(31 * DAY_MS);
  expect(await outcomeOf(idle.api.readProfile())).toBe('session_gone');
  expect(await outcomeOf(active.api.readProfile())).toBe('ok');

  await credentialSweep.run(server.services);
  expect(await server.sql('select user_id from device_sessions')).toEqual([{ userId: active.id }]);
  expect(
    await server.sql('select email from emailed_codes union select email from attempt_tallies'),
  ).toEqual([]);
});
