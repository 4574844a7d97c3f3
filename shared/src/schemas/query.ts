/** Query-string fields. They arrive as text over HTTP and as plain values from the app's own calls. */
import * as z from 'zod';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;

export const queryNumber = (range: z.ZodNumber = z.number()): z.ZodType<number, number | string> =>
  z.union([z.number(), z.string().min(1).transform(Number)]).pipe(range);

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** A comma-separated list. */
export const queryList = <Item extends string>(item: z.ZodType<Item, Item>): z.ZodType<Item[], Item[] | string> =>
  z.preprocess(
    (value: Item[] | string) => (typeof value === 'string' ? value.split(',') : value),
    z.array(item).max(20),
  );

export const pageQueryFields = {
  cursor: z.string().max(2000).optional(),
  limit: queryNumber(z.number().int().min(1))
    .transform((limit) => Math.min(limit, MAX_PAGE_SIZE))
    .default(DEFAULT_PAGE_SIZE),
};
export const pageQuerySchema = z.object(pageQueryFields);
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
