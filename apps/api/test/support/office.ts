import { randomUUID } from 'node:crypto';

export { setAdministrator } from '../../src/commands/admin';

const fresh = (name: string) => `${name} ${randomUUID().slice(0, 8)}`;

export const vendorFields = (fields = {}) => ({
  name: fresh('Atlas'),
  kind: 'seller',
  cities: [],
  deliveryFeeMad: '50',
  ...fields,
});

export const categoryFields = (fields = {}) => ({
  name: fresh('Fours'),
  nameAr: fresh('أفران'),
  iconKey: 'cooking',
  ...fields,
});

/** Imports a price list as an administrator, and gives every line of the answer. */
export async function importEvents(admin, vendorId: string, file: string | Uint8Array, query = {}) {
  const answer = await admin.api.importPriceList({
    params: { id: vendorId },
    query,
    body: Buffer.from(file),
  });
  return Buffer.from(answer)
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
