import { beforeVat, toCentimes, toMad } from './money';

interface TaxedLine {
  lineTotalMad: string;
  vatPercent: number;
}

export interface VatShare {
  vatPercent: number;
  beforeVatMad: string;
  vatMad: string;
}

/**
 * The VAT inside some lines, for each rate, highest first. Each line is rounded on its own, so a
 * paper that lists the lines and one that lists the rates add up to the same amounts.
 */
export function vatShares(lines: readonly TaxedLine[]): VatShare[] {
  const sums = new Map<number, { net: number; gross: number }>();
  for (const { lineTotalMad, vatPercent } of lines) {
    const { net, gross } = sums.get(vatPercent) ?? { net: 0, gross: 0 };
    const centimes = toCentimes(lineTotalMad);
    sums.set(vatPercent, { net: net + beforeVat(centimes, vatPercent), gross: gross + centimes });
  }
  return [...sums]
    .sort(([one], [other]) => other - one)
    .map(([vatPercent, { net, gross }]) => ({
      vatPercent,
      beforeVatMad: toMad(net),
      vatMad: toMad(gross - net),
    }));
}

/** `20` → `20 %`, and `5.5` → `5,5 %`. */
export function spellPercent(percent: number): string {
  return `${String(percent).replace('.', ',')}\u00a0%`;
}
