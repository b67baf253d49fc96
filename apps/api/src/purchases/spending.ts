import type { PeriodSpending, SpendingHistory } from '@tajhiz/contract';
import { toCentimes, toMad } from '@tajhiz/rules';
import type { Tx } from '../db/transaction';

const MONTHS_SHOWN = 12;

function monthsUpTo(now: Date): string[] {
  return Array.from({ length: MONTHS_SHOWN }, (_, index) => {
    const month = now.getUTCMonth() - (MONTHS_SHOWN - 1) + index;
    return new Date(Date.UTC(now.getUTCFullYear(), month)).toISOString().slice(0, 'YYYY-MM'.length);
  });
}

export async function readSpendingHistory(tx: Tx, now: Date): Promise<SpendingHistory> {
  const tallies = await tx
    .selectFrom('monthlySpending')
    .select(['month', 'orderCount', 'totalMad'])
    .orderBy('month', 'desc')
    .execute();

  function spentIn(period: string): PeriodSpending {
    const within = tallies.filter((tally) => tally.month.startsWith(period));
    return {
      period,
      orderCount: within.reduce((sum, tally) => sum + tally.orderCount, 0),
      totalMad: toMad(within.reduce((sum, tally) => sum + toCentimes(tally.totalMad), 0)),
    };
  }

  const years = new Set(tallies.map((tally) => tally.month.slice(0, 'YYYY'.length)));
  return { months: monthsUpTo(now).map(spentIn), years: [...years].map(spentIn) };
}
