import type { Caller } from '@tajhiz/contract';
import { addSeller } from './ordering';
import type { TestServer } from './testServer';

/** An active listing, of a new vendor unless one is given. Search does not know of it. */
export async function addListing(server: TestServer, choices = {}) {
  const { title, section, city, priceMad, priceUnit, vendorId } = {
    title: 'Location de chambre froide',
    section: 'rental',
    city: 'fes',
    priceMad: '900.00',
    priceUnit: 'per_day',
    ...choices,
  };
  const [listing] = await server.sql(
    `insert into listings (title, description, section, city, price_mad, price_unit, vendor_id, created_at)
     values ($1, $1, $2, $3, $4, $5, $6, $7) returning id, vendor_id`,
    [
      title,
      section,
      city,
      priceMad,
      priceUnit,
      vendorId ?? (await addSeller(server)),
      server.clock.now(),
    ],
  );
  return listing;
}

/** Sends a request. `fields` names its `listingId`, `orderId` or `offerId`. */
export function askAbout(caller: Caller, fields: object, key?: string) {
  const body = {
    subject: 'Disponibilité',
    message: 'Est-ce libre en mai ?',
    contactMethod: 'in_app',
  };
  return caller.sendRequest({
    headers: key ? { 'idempotency-key': key } : {},
    body: { ...body, ...fields },
  });
}
