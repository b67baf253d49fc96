import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { queueMail } from '../mail/queueMail';
import { vendorStaff } from '../notices/audience';
import type { Services } from '../services';
import { dateLetter, vendorWarning, type Addressee, type DateOccasion } from './letters';

export const isUnfinished = sql<boolean>`status in ('placed', 'confirmed', 'shipped')`;

/** An unfinished order may already be paid, so its vendor learns the date as well as the buyer. */
export async function tellErasureDate(
  services: Services,
  tx: Tx,
  user: Addressee,
  occasion: DateOccasion,
  eraseAt: Date,
): Promise<void> {
  const orders = await tx
    .selectFrom('orders')
    .select(['number', 'vendorId'])
    .where('userId', '=', user.id)
    .where(isUnfinished)
    .orderBy('number')
    .execute();
  const vendorIds = orders.map((order) => order.vendorId);
  const staff = await vendorStaff(tx, vendorIds)
    .select(['id', 'email', 'language', 'vendorId'])
    .execute();
  const numbersOf = (some: typeof orders): string[] => some.map((order) => order.number);
  const warnings = staff.map((member) => {
    const theirs = orders.filter((order) => order.vendorId === member.vendorId);
    return vendorWarning(member, eraseAt, numbersOf(theirs));
  });
  const own = dateLetter(user, occasion, eraseAt, numbersOf(orders));
  await queueMail(services, tx, own, ...warnings);
}
