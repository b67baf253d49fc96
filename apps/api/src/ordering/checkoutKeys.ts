/**
 * An Idempotency-Key is claimed once: by the checkout that it names, or by the phone asking what
 * became of that checkout. Both lock the user first, so the second sees all that the first did.
 */
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Tx } from '../db/transaction';
import { Refusal } from '../http/refusal';

export interface Buyer {
  fullName: string | null;
  businessName: string | null;
  ice: string | null;
  /** Null when the address is not one of this buyer's. */
  site: Site | null;
}

export interface Site {
  label: string;
  line: string;
  city: string;
  cityName: string;
  directions: string | null;
  contactName: string | null;
  contactPhone: string | null;
}

interface Claim {
  userId: string;
  key: string;
  /** Null closes the key without ordering. */
  groupId: string | null;
  addressId: string | null;
  now: Date;
}

const insertClaim = compiledOnce<Claim, Buyer & { leaving: boolean; claimed: boolean }>(
  ({ userId, key, groupId, addressId, now }) => sql`
    with buyer as (
      select id, full_name, business_name, ice, erase_at is not null as leaving
      from users where id = ${userId} for no key update
    ),
    claim as (
      insert into checkouts (user_id, key, group_id, created_at)
      select id, ${key}, ${groupId}, ${now} from buyer
      on conflict do nothing returning key
    )
    select full_name, business_name, ice, leaving, exists (select from claim) as claimed, (
      select json_build_object(
        'label', label, 'line', line, 'city', city, 'cityName', cities.name,
        'directions', directions, 'contactName', contact_name, 'contactPhone', contact_phone)
      from addresses join cities on cities.id = city where addresses.id = ${addressId}
    ) as site
    from buyer`,
);

/** A new key gives the buyer, read under the lock. A used one gives the group that it stands for. */
export async function claimKey(
  tx: Tx,
  claim: Claim,
): Promise<{ buyer: Buyer } | { earlierGroupId: string | null }> {
  const [buyer] = await insertClaim(tx, claim);
  // Both can have happened between the session's check and the lock.
  if (!buyer) throw new Refusal('session_gone');
  if (buyer.leaving) throw new Refusal('deletion_pending');
  if (buyer.claimed) return { buyer };

  const earlier = await tx
    .selectFrom('checkouts')
    .select('groupId')
    .where('userId', '=', claim.userId)
    .where('key', '=', claim.key)
    .executeTakeFirstOrThrow();
  return { earlierGroupId: earlier.groupId };
}
