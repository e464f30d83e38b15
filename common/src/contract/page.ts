import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the following page, or null on the last page. */
  next: string | null;
}

type PageSchema<ItemSchema extends z.ZodType> = z.ZodObject<
  { items: z.ZodArray<ItemSchema>; next: z.ZodNullable<z.ZodString> },
  z.core.$strict
>;

export const pageInputSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, 'must be the `next` value of an earlier page')
    .optional(),
});

export type PageInput = z.infer<typeof pageInputSchema>;

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): PageSchema<ItemSchema> {
  return z.strictObject({
    items: z.array(itemSchema),
    next: z.string().nullable(),
  });
}
