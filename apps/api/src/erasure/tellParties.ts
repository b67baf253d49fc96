/** An unfinished order may already be paid, so its vendor is told what its buyer is. */
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { queueMail } from '../mail/queueMail';
import { vendorStaff } from '../notices/audience';
import type { Services } from '../services';
import {
  cancellationLetter,
  dateLetter,
  vendorAllClear,
  vendorWarning,
  type Addressee,
  type DateOccasion,
} from './letters';

export const isUnfinished = sql<boolean>`status in ('placed', 'confirmed', 'shipped')`;

interface UnfinishedOrders {
  numbers: string[];
  /** Whoever answers for their vendors, each with the numbers that concern them. */
  staff: (Addressee & { numbers: string[] })[];
}

async function readUnfinishedOrders(tx: Tx, userId: string): Promise<UnfinishedOrders> {
  const orders = await tx
    .selectFrom('orders')
    .select(['number', 'vendorId'])
    .where('userId', '=', userId)
    .where(isUnfinished)
    .orderBy('number')
    .execute();
  const vendorIds = orders.map((order) => order.vendorId);
  const staff = await vendorStaff(tx, vendorIds)
    .select(['id', 'email', 'language', 'vendorId'])
    .execute();
  const numbersOf = (some: typeof orders): string[] => some.map((order) => order.number);
  return {
    numbers: numbersOf(orders),
    staff: staff.map((member) => ({
      ...member,
      numbers: numbersOf(orders.filter((order) => order.vendorId === member.vendorId)),
    })),
  };
}

export async function tellErasureDate(
  services: Services,
  tx: Tx,
  user: Addressee,
  occasion: DateOccasion,
  eraseAt: Date,
): Promise<void> {
  const { numbers, staff } = await readUnfinishedOrders(tx, user.id);
  // A repeated request tells vendors nothing new.
  const warned = occasion === 'repeated' ? [] : staff;
  const warnings = warned.map((member) => vendorWarning(member, eraseAt, member.numbers));
  await queueMail(services, tx, dateLetter(user, occasion, eraseAt, numbers), ...warnings);
}

export async function tellCancellation(services: Services, tx: Tx, user: Addressee): Promise<void> {
  const { staff } = await readUnfinishedOrders(tx, user.id);
  const allClears = staff.map((member) => vendorAllClear(member, member.numbers));
  await queueMail(services, tx, cancellationLetter(user), ...allClears);
}
