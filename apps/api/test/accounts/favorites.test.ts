import { MAX_FAVORITES } from '@tajhiz/contract';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addListing, signedUpUser } from '../support';
import { serverForFile } from '../support/serverForFile';
import { outcomeOf, tally } from './helpers';

const server = await serverForFile('demo');
const products = (await server.guest.listProducts()).items.map(({ id }) => ({
  targetType: 'product',
  targetId: id,
}));
const newListing = async () => ({ targetType: 'listing', targetId: (await addListing(server)).id });
const idsOf = async (api) => (await api.listFavorites()).items.map((item) => item.targetId);

it('saves products and listings once each, newest first, for their owner alone', async () => {
  const [{ api }, other] = [await signedUpUser(server), await signedUpUser(server)];
  const listing = await newListing();
  expect(await tally(3, () => api.addFavorite({ body: products[0] }))).toEqual({ ok: 3 });
  await api.addFavorite({ body: listing });
  await other.api.removeFavorite({ params: listing });

  expect((await api.listFavorites()).items).toMatchObject([
    { ...listing, available: true, product: null, listing: { id: listing.targetId } },
    { ...products[0], available: true, product: { id: products[0].targetId }, listing: null },
  ]);
  expect(await idsOf(other.api)).toEqual([]);
});

it('puts a removed favorite back in its place', async () => {
  const { api } = await signedUpUser(server);
  const { createdAt } = await api.addFavorite({ body: products[0] });
  await api.addFavorite({ body: products[1] });
  await api.removeFavorite({ params: products[0] });
  expect(await idsOf(api)).toEqual([products[1].targetId]);
  await api.addFavorite({ body: { ...products[0], createdAt } });
  expect(await idsOf(api)).toEqual([products[1].targetId, products[0].targetId]);
});

it('keeps what is no longer available, and says so', async () => {
  const { api } = await signedUpUser(server);
  const [product, listing] = [products[2], await newListing()];
  for (const body of [product, listing]) await api.addFavorite({ body });
  await server.sql('update offers set active = false where product_id = $1', [product.targetId]);
  await server.sql('update listings set active = false where id = $1', [listing.targetId]);
  expect((await api.listFavorites()).items.map((item) => item.available)).toEqual([false, false]);
});

it('refuses a target that does not exist, or is of the other type, and stores nothing', async () => {
  const { api, id } = await signedUpUser(server);
  for (const body of [
    { targetType: 'product', targetId: randomUUID() },
    { ...products[0], targetType: 'listing' },
    { ...(await newListing()), targetType: 'product' },
  ]) {
    expect(await outcomeOf(api.addFavorite({ body }))).toBe('not_found');
  }
  expect(await server.sql('select from favorites where user_id = $1', [id])).toEqual([]);
});

it('holds its limit under parallel requests', async () => {
  const { api, id } = await signedUpUser(server);
  await server.sql(
    `insert into favorites (user_id, target_type, target_id, created_at)
     select $1, 'product', gen_random_uuid(), now() from generate_series(2, $2::int)`,
    [id, MAX_FAVORITES],
  );
  expect(await tally(4, (n) => api.addFavorite({ body: products[n] }))).toEqual({
    ok: 1,
    too_many_favorites: 3,
  });
});
