import createEmojiPattern from 'emoji-regex';
import { z } from 'zod';
import { CATEGORIES } from '../rules/categories';
import { LANGUAGES } from '../rules/languages';
import { LEVELS } from '../rules/levels';
import { isTimezone } from '../rules/localDate';
import { countCodePoints, isBlank } from '../rules/text';

/** NUL and lone surrogates, which PostgreSQL cannot store as text. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export const idSchema = z.guid('must be a UUID').toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const categorySchema = z.enum(CATEGORIES);
export const languageSchema = z.enum(LANGUAGES);
export const levelSchema = z.literal(LEVELS);
export const countSchema = z.int().nonnegative();

export const timezoneSchema = z
  .string()
  .refine(isTimezone, 'must be an IANA time zone, such as Europe/Istanbul');

export const emojiSchema = z.string().regex(
  // Some keyboards append a redundant variation selector.
  new RegExp(`^(?:${createEmojiPattern().source})\ufe0f?$`),
  'must be exactly one emoji',
);

/** Trimmed text of at most `maxLength` code points. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or a lone surrogate',
    )
    .refine(
      text => countCodePoints(text) <= maxLength,
      `must be at most ${maxLength} characters`,
    );
}

export function createNonBlankTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    text => !isBlank(text),
    'must not be blank',
  );
}
