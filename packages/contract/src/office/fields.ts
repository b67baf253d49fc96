import { foldText, toCentimes } from '@tajhiz/rules';
import { z } from 'zod';
import { imageKeyField } from '../catalog';
import { cityField, lineOfText, pageParam, typedAmountField } from '../fields';
import { replyId } from '../replies';

/** What a form and a price list may both hold, so that whatever one writes the other can edit. */
export const CATALOG_LIMITS = {
  name: 200,
  code: 80,
  description: 5000,
  specRows: 100,
  specKey: 120,
  specValue: 1000,
  onHand: 10_000_000,
  deliveryDays: 365,
  warrantyMonths: 240,
  vatPercent: 30,
  pictures: 8,
} as const;

/** A number from JSON, or as a person types it: `1 200`, `5,5`. */
export function typedNumber(bounds: z.ZodNumber): z.ZodType<number, number | string> {
  const typed = (text: string): number | undefined => {
    const digits = foldText(text).replaceAll(' ', '').replace(',', '.');
    if (digits === '') return undefined;
    // Three digits after the mark could be thousands.
    return /^-?\d+(\.\d{1,2})?$/.test(digits) ? Number(digits) : NaN;
  };
  return z
    .union([z.number(), z.string()])
    .transform((value) => (typeof value === 'string' ? typed(value) : value))
    .pipe(bounds);
}

export function typedCount(max: number): z.ZodType<number, number | string> {
  return typedNumber(z.number().int().min(0).max(max));
}

function distinct(members: string[]): string[] {
  return [...new Set(members)];
}

export const vatField = typedNumber(z.number().min(0).max(CATALOG_LIMITS.vatPercent));
export const priceField = typedAmountField.refine((mad) => toCentimes(mad) > 0, 'zero_price');
export const cityListField = z.array(cityField).max(500).overwrite(distinct);
export const pictureListField = z
  .array(imageKeyField)
  .max(CATALOG_LIMITS.pictures)
  .overwrite(distinct);

export const officeSearch = z.object({ q: lineOfText(0, 100).default(''), page: pageParam });
export const archiveSearch = officeSearch.extend({
  state: z.enum(['active', 'archived']).default('active'),
});
export type OfficeSearch = z.output<typeof officeSearch>;

export const savedReply = z.object({ id: replyId });
