/** A server in another process, which tests know only by its address and its mail. */
import { setTimeout as delay } from 'node:timers/promises';
import { checkedCaller } from './checkedCaller';
import { newBuyer } from './people';

export function siteAt(url: string) {
  return { url, guest: checkedCaller(url), caller: (token) => checkedCaller(url, token) };
}

/** Waits for the first code that an address gets. */
export async function codeSentTo(mailbox, email: string) {
  for (let tries = 0; tries < 3000; tries += 1) {
    const texts = mailbox.received.filter((mail) => mail.to === email).map((mail) => mail.text);
    const code = /^\d{6}$/m.exec(texts.join('\n'));
    if (code) return code[0];
    await delay(20);
  }
  throw new Error(`No code reached ${email}`);
}

export async function verifiedBuyer(site, mailbox, choices = {}) {
  const user = await newBuyer(site, { ...choices, verified: false });
  await user.api.sendConfirmationCode();
  await user.api.verifyEmail({ body: { code: await codeSentTo(mailbox, user.email) } });
  return user;
}

/** Signs in the address that `tajhiz admin` appointed. */
export async function signInByCode(site, mailbox, email: string) {
  await site.guest.sendSignInCode({ body: { email } });
  const body = { email, code: await codeSentTo(mailbox, email) };
  const { token } = await site.guest.signIn({ body });
  return { email, token, api: site.caller(token) };
}
