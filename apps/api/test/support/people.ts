import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from './testDatabase';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'a long enough password';

export const freshEmail = () => `${randomUUID().slice(0, 13)}@example.test`;

/** Signs up and nothing more: no profile, and an address that is not verified. */
export async function signedUpUser(server: TestServer, email = freshEmail()) {
  const { token, user } = await server.guest.signUp({ body: { email, password: TEST_PASSWORD } });
  return { id: user.id, email, password: TEST_PASSWORD, token, api: server.caller(token) };
}

/** A signed-in, verified buyer with a complete profile and a default address. */
export async function newBuyer(
  server: TestServer,
  { email = freshEmail(), city = 'fes', verified = true, profile = {}, address = {} } = {},
) {
  const user = await signedUpUser(server, email);
  const phone = '+212612345678';
  await user.api.saveProfile({
    body: {
      fullName: 'Gérance du snack',
      businessName: 'Snack Atlas',
      businessType: 'restaurant',
      city,
      phone,
      ...profile,
    },
  });
  const site = await user.api.addAddress({
    body: { label: 'Salle', line: '12, avenue Hassan II', city, ...address },
  });
  if (verified) {
    await server.sql('update users set email_verified_at = created_at where id = $1', [user.id]);
  }
  return { ...user, phone, addressId: site.id };
}

export async function newVendorUser(server: TestServer, vendorId: string, options = {}) {
  const user = await newBuyer(server, options);
  await server.sql('update users set vendor_id = $2 where id = $1', [user.id, vendorId]);
  return { ...user, vendorId };
}

export async function newAdministrator(server: TestServer, options = {}) {
  const user = await newBuyer(server, options);
  await server.sql('update users set is_admin = true where id = $1', [user.id]);
  return user;
}

/** One of the accounts of a `demo` server. */
export async function demoUser(server: TestServer, name: 'buyer' | 'vendor' | 'admin') {
  const body = { email: `${name}@demo.test`, password: DEMO_PASSWORD };
  const { token, user } = await server.guest.signIn({ body });
  return { ...body, id: user.id, vendorId: user.vendorId, token, api: server.caller(token) };
}

/** The code in the newest mail to an address that holds one. */
export async function mailedCode(server: TestServer, email: string) {
  const codes = (await server.mailTo(email)).flatMap((mail) => /^\d{6}$/m.exec(mail.text) ?? []);
  return codes.at(-1);
}
