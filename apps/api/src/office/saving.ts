import { sql } from 'kysely';
import type { Database } from '../db/database';
import { violates } from '../db/sqlErrors';
import type { Tx, TxWork } from '../db/transaction';
import { fieldRefusal } from '../http/refusal';

const FIELD_OF_CONSTRAINT: Record<string, [field: string, problem: string]> = {
  vendors_by_name: ['name', 'name_taken'],
  cities_pkey: ['name', 'name_taken'],
  offers_product_id_vendor_id_key: ['vendorId', 'offer_exists'],
  offers_vendor_id_sku_key: ['sku', 'sku_taken'],
  offers_product_id_fkey: ['productId', 'unknown_choice'],
  offers_vendor_id_fkey: ['vendorId', 'unknown_choice'],
  listings_vendor_id_fkey: ['vendorId', 'unknown_choice'],
  listings_city_fkey: ['city', 'unknown_choice'],
};

/** An office transaction whose broken constraints come back as errors beside the form's fields. */
export async function saving<Result>(db: Database, work: TxWork<Result>): Promise<Result> {
  try {
    return await db.asOffice(work);
  } catch (error) {
    const broken = Object.entries(FIELD_OF_CONSTRAINT).find(([name]) => violates(error, name));
    throw broken ? fieldRefusal(...broken[1]) : error;
  }
}

type MemberCheck = (tx: Tx, field: string, members: string[]) => Promise<void>;

/** An array column has no foreign key, so its members are checked here. */
function memberCheck(table: 'cities' | 'images', column: 'id' | 'key'): MemberCheck {
  return async (tx, field, members) => {
    if (members.length === 0) return;
    const { rows } = await sql`
      select from ${sql.table(table)} where ${sql.ref(column)} = any (${members})`.execute(tx);
    if (rows.length < members.length) throw fieldRefusal(field, 'unknown_choice');
  };
}

export const checkCities = memberCheck('cities', 'id');
export const checkPictures = memberCheck('images', 'key');
