import { CompiledQuery } from 'kysely';
import { expect, it } from 'vitest';
import { addOffer, addSeller, demoUser, fillCart, newVendorUser } from './support';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile('demo');
const { db } = server.services;

/** Every other table is private. */
const PUBLIC_TABLES = `
  applied_migrations installation cities images categories vendors products offers listings
  product_entries listing_entries catalog_changes search_vocabulary`.match(/\w+/g);

function privateTables() {
  return server.sql(
    `select relname as name,
       relrowsecurity and exists (select from pg_policy where polrelid = c.oid) as guarded,
       has_any_column_privilege('tajhiz_member', c.oid, 'select, insert, update') as granted,
       array(select attname::text from pg_attribute
             where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
     from pg_class c
     where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and relname <> all($1)`,
    [PUBLIC_TABLES],
  );
}

const unguarded = async () =>
  (await privateTables()).filter((table) => !table.guarded).map((table) => table.name);

// The demo buyer has sites, orders and purchases. This gives it a row in every other table too.
const owner = await demoUser(server, 'buyer');
const offer = await addOffer(server);
await fillCart(owner.api, [offer, 1]);
await owner.api.addFavorite({
  body: { targetType: 'product', targetId: (await server.guest.listProducts()).items[0].id },
});
await owner.api.setNoticeSwitch({ body: { kind: 'orders', channel: 'push', enabled: false } });
const request = {
  offerId: offer.id,
  subject: 'Tension',
  message: 'Est-il monophasé ?',
  contactMethod: 'in_app',
};
for (const key of ['first', 'joined']) {
  await owner.api.sendRequest({ headers: { 'idempotency-key': key }, body: request });
}
await server.workers.drain();
await owner.api.savePushToken({ body: { token: 'ExponentPushToken[owner]' } });

// Linked to a vendor, so that the vendors' policies are tried too.
const stranger = await newVendorUser(server, await addSeller(server));

/** The rows that a statement returns or changes. A missing grant or a policy's refusal is none. */
async function reachOf(statement, values = []) {
  try {
    const result = await db.asUser(stranger.id, (tx) =>
      tx.executeQuery(CompiledQuery.raw(statement, values)),
    );
    return Number(result.numAffectedRows);
  } catch (error) {
    if (error.code === '42501') return 0;
    throw error;
  }
}

it('has a policy on every private table, and notices a new table without one', async () => {
  expect(await unguarded()).toEqual([]);
  await server.sql('create table diary (user_id uuid)');
  expect(await unguarded()).toEqual(['diary']);
  await server.sql('drop table diary');
});

it.each(await privateTables())(
  'keeps others’ rows of $name from a user',
  async ({ name, granted, columns }) => {
    const theirs = `strpos(to_jsonb(${name})::text, $1) = 0`;
    const [sample] = await server.sql(
      `select to_jsonb(${name})::text as row from ${name} where ${theirs} limit 1`,
      [stranger.id],
    );
    // An empty table would pass whatever its policy.
    if (granted) expect(sample).toBeDefined();

    expect(await reachOf(`select from ${name} where ${theirs}`, [stranger.id])).toBe(0);
    expect(await reachOf(`delete from ${name} where ${theirs}`, [stranger.id])).toBe(0);
    for (const column of columns) {
      const rewrite = `update ${name} set ${column} = default where ${theirs}`;
      expect(await reachOf(rewrite, [stranger.id])).toBe(0);
    }
    const forgery = `insert into ${name} (${columns}) overriding system value
    select ${columns} from jsonb_populate_record(null::${name}, $1)`;
    expect(await reachOf(forgery, [sample?.row ?? '{}'])).toBe(0);
    await expect(db.guest.executeQuery(CompiledQuery.raw(`select from ${name}`))).rejects.toThrow(
      'permission denied',
    );
  },
);

it('still shows users their own rows', async () => {
  expect([await reachOf('select from users'), await reachOf('select from addresses')]).toEqual([
    1, 1,
  ]);
});
