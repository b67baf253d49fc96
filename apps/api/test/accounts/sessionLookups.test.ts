import { HOUR_MS } from '@tajhiz/rules';
import { expect, test } from 'vitest';
import { actorHolding } from '../../src/accounts/sessions';
import { newBuyer } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');

test('tokens that are looked up together each get their own holder, and their use is noted', async () => {
  const [first, second, gone] = [
    await newBuyer(server),
    await newBuyer(server),
    await newBuyer(server),
  ];
  await gone.api.signOut();
  server.clock.advance(2 * HOUR_MS);

  const tokens = ['made up', second.token, gone.token, first.token, second.token];
  const actors = await Promise.all(tokens.map((token) => actorHolding(server.services, token)));
  expect(actors.map((actor) => actor?.userId)).toEqual([
    undefined,
    second.id,
    undefined,
    first.id,
    second.id,
  ]);
  const noted = await server.sql('select user_id from device_sessions where last_used_at > $1', [
    new Date(server.clock.now() - HOUR_MS),
  ]);
  expect(noted).toHaveLength(2);
});
