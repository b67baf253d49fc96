import { expect, test } from 'vitest';
import { mailedCode, newBuyer, outcomeOf } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo', { OPERATOR_NAME: 'Atlas <Équipement>' });

const read = async (path) => (await fetch(server.url + path)).text();

async function submit(fields) {
  const body = new URLSearchParams(fields);
  const answer = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  return { status: answer.status, page: await answer.text() };
}

async function requestDeletion(email) {
  const asked = await submit({ email });
  const done = await submit({ email, code: await mailedCode(server, email) });
  return [asked, done].map(({ status, page }) => ({ status, page: page.replaceAll(email, '') }));
}

async function stateOf({ id }) {
  const [state] = await server.sql(
    `select erase_at is not null as leaving, hash is not null as password
     from users left join passwords using (auth_id) where id = $1`,
    [id],
  );
  return state;
}

test.each(['/privacy', '/delete-account'])(
  '%s is in both languages, with no script',
  async (path) => {
    expect(await read(path)).toContain('lang="fr" dir="ltr"');
    const arabic = await read(`${path}?lang=ar`);
    expect(arabic).toContain('lang="ar" dir="rtl"');
    expect(arabic).not.toContain('<script');
    expect(JSON.parse(await read('/openapi.json')).paths[path]).toBeUndefined();
  },
);

test('the notice names the operator and a contact', async () => {
  const page = await read('/privacy');
  expect(page).toContain('Atlas &lt;Équipement&gt;');
  expect(page).toContain('contact@localhost');
});

test('the pages state the delays that the server applies', async () => {
  const [french, arabic] = [await read('/privacy'), await read('/privacy?lang=ar')];
  expect(french).toMatch(/effacé 21\sjours après la demande, avec un rappel 3\sjours avant/);
  expect(french).toMatch(/gardées 7\sjours.*sous 30\sjours/);
  expect(arabic).toMatch(/بعد 21\sيومًا.*3\sأيام.*7\sأيام.*30\sيومًا/);
});

test('a code starts the deletion, and the pages are alike without an account', async () => {
  const buyer = await newBuyer(server);
  const pages = await requestDeletion(buyer.email);
  expect(pages.map(({ status }) => status)).toEqual([200, 200]);
  expect(await stateOf(buyer)).toEqual({ leaving: true, password: true });
  expect(await outcomeOf(buyer.api.readProfile())).toBe(401);
  expect(await requestDeletion('personne@example.com')).toEqual(pages);
});

test('whoever registered an address that is not theirs loses the password', async () => {
  const squatter = await newBuyer(server, { verified: false });
  await requestDeletion(squatter.email);
  expect(await stateOf(squatter)).toEqual({ leaving: true, password: false });
});

test('wrong codes delete nothing, and run out', async () => {
  const buyer = await newBuyer(server);
  const guess = () => submit({ email: buyer.email, code: '000000' });
  for (let tries = 0; tries < 10; tries++) expect((await guess()).status).toBe(422);
  expect(await guess()).toEqual({ status: 429, page: expect.stringContaining('Trop d’essais') });
  expect((await stateOf(buyer)).leaving).toBe(false);
});

test('a mistyped address comes back as text, beside its problem', async () => {
  const { status, page } = await submit({ email: '"><b>achats' });
  expect(status).toBe(422);
  expect(page).toContain('value="&quot;&gt;&lt;b&gt;achats"');
  expect(page).toContain('role="alert"');
});
