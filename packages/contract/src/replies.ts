/** The parts that answers are made of. They carry no checks, because every answer passes them. */
import { z } from 'zod';

export const replyId = z.string().meta({ format: 'uuid' });
export const replyAmount = z.string().meta({ description: 'MAD, with two decimals: "1250.00"' });

/** A handler gives a Date, or the text of one from JSON built in SQL. Callers get ISO 8601 in UTC. */
export const replyInstant = z
  .union([z.date(), z.string()])
  .transform((at) => new Date(at).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const emptyReply = z.object({});

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodNumber }> {
  return z.object({ items: z.array(item), total: z.number() });
}
