import { foldText } from '@tajhiz/rules';

interface NamedLine {
  productName: string;
  productNameAr: string | null;
}

/** What an order stores so that it can be found by its vendor or its products. */
export function orderSearchText(vendorName: string, lines: readonly NamedLine[]): string {
  const names = lines.flatMap((line) => [line.productName, line.productNameAr ?? '']);
  return foldText([vendorName, ...names].join(' '));
}
