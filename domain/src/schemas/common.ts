import { z } from 'zod';

import { LANGUAGES, type LocalizedText } from '../language';
import { normalizeSymbol } from '../symbols';
import { isSecureHttpUrl } from '../urls';

const MAX_PAGE_SIZE = 200;
export const MAX_SYMBOLS_PER_REQUEST = 100;

/** Rejects Buddhist years, which would otherwise be stored 543 years in the future. */
const GREGORIAN_YEAR_PATTERN = /^(19|20|21)\d\d-/;
const GREGORIAN_YEAR_MESSAGE = 'Expected a Gregorian year from 1900 to 2199';

/** Responses give instants in Bangkok time, so the year must be in range there too. */
const MIN_INSTANT_MS = Date.parse('1900-01-01T00:00:00+07:00');
const MAX_INSTANT_MS = Date.parse('2199-12-31T23:59:59.999+07:00');

/** The precision and the offsets that PostgreSQL parses. */
const INSTANT_SUFFIX_PATTERN = /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/;

export const LanguageSchema = z.enum(LANGUAGES);
export const InstantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(GREGORIAN_YEAR_PATTERN, { error: GREGORIAN_YEAR_MESSAGE, abort: true })
  .regex(INSTANT_SUFFIX_PATTERN, 'Expected an offset within ±15:59 and at most 9 decimal places')
  .refine(
    (text) => Date.parse(text) >= MIN_INSTANT_MS && Date.parse(text) <= MAX_INSTANT_MS,
    `${GREGORIAN_YEAR_MESSAGE} in Bangkok time`,
  );
export const CalendarDateSchema = z.iso.date().regex(GREGORIAN_YEAR_PATTERN, GREGORIAN_YEAR_MESSAGE);
export const EmailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** A baht amount. The limit keeps two decimal places exact in a JSON number. */
export const AmountSchema = z.number().nonnegative().max(1e13);

export const PriceSchema = z.number().positive().max(1e7);

/** A trimmed, non-blank string without NUL characters, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character');
}

/** Accepts a string, which serves both languages, or `{ th, en }` with at least one of the two. */
export function createLocalizedTextSchema(maxLength: number): z.ZodType<LocalizedText, string | LocalizedText> {
  const text = createTextSchema(maxLength);
  const optionalText = z.union([text, z.literal('')]).optional();
  return z
    .union(
      [text, z.object({ th: optionalText, en: optionalText })],
      `Expected a string or { th, en } of 1 to ${maxLength} characters`,
    )
    .transform((value): LocalizedText => (typeof value === 'string' ? { th: value, en: value } : value))
    .refine(({ th, en }) => Boolean(th || en), 'Expected a text in th or en');
}

/** Accepts null, an omitted field and an empty string as "no value". */
export function createOptionalSchema<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | null>> {
  return z.preprocess((value) => (value === '' ? null : value), schema.nullable()).optional();
}

export const SortOrderSchema = z.int().min(0).max(1_000_000);

export const SymbolSchema = z
  .string()
  .overwrite(normalizeSymbol)
  .regex(/^[^,\0-\x1F]{1,40}$/, 'Expected a symbol of 1 to 40 characters without a comma');

/** A comma-separated query parameter. Blank entries are ignored. */
export function createListParamSchema<Item>(
  itemSchema: z.ZodType<Item, string>,
  maxCount: number,
): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => text.split(',').filter((entry) => entry.trim() !== ''))
    .pipe(z.array(itemSchema).max(maxCount));
}

/** Normalizes the list as one string, which costs a poll far less than normalizing each symbol. */
export const SymbolListParamSchema = z
  .string()
  .transform((text) => normalizeSymbol(text).split(',').filter(Boolean))
  .refine(
    (symbols) => symbols.length <= MAX_SYMBOLS_PER_REQUEST,
    `Expected at most ${MAX_SYMBOLS_PER_REQUEST} symbols`,
  );

/** An id that the back office chooses. */
export const RecordIdSchema = createTextSchema(100);
export const IdParamsSchema = z.object({ id: RecordIdSchema });

export const PageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: createTextSchema(500).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const ErrorResponseSchema = z.object({ code: z.string(), message: z.string() });

export const SecureUrlSchema = z
  .url({ abort: true })
  .max(2000)
  .refine(isSecureHttpUrl, 'Must be an https URL unless the host is a loopback address');
