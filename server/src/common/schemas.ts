import { z } from '@hono/zod-openapi';

export const IdSchema = z.string().regex(/^[\w.:~-]{1,64}$/);

export const IdParamsSchema = z.object({ id: IdSchema });

export const InstantSchema = z.iso.datetime();

/** Free text typed by a rider: trimmed, and counted in code points as MySQL counts it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => text.isWellFormed(), 'contains an unpaired surrogate');
}

/** The Hangul fillers and the blank Braille pattern are letters or symbols that draw nothing. */
const INVISIBLE_TEXT_PATTERN = /[\p{Cc}\p{Cf}\u115F\u1160\u2800\u3164\uFFA0]|[^\S ]| {2}/u;

/** A public name: visible characters only, so that two names cannot differ invisibly. */
export function createNameSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(minLength, maxLength).refine(
    (name) => !INVISIBLE_TEXT_PATTERN.test(name) && /[\p{L}\p{N}]/u.test(name),
    'needs a letter or digit, single spaces and no invisible character',
  );
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

/** A query parameter that holds a list. Pipe it into the schema of that list. */
export const CommaSeparatedSchema = z.string().transform((text) => text.split(',').filter(Boolean));
