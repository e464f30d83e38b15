import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  emailSchema,
  emojiSchema,
  foldCase,
  messageTextSchema,
  normalizeHandle,
  signInCodeSchema,
  timezoneSchema,
} from '../src';

describe('message text', () => {
  test('its length is counted in code points', () => {
    expect(messageTextSchema.safeParse('😂'.repeat(1000)).success).toBe(true);
    expect(messageTextSchema.safeParse('a'.repeat(1001)).success).toBe(false);
  });

  test.each([
    '',
    ' \n\t',
    '\u200b\u00a0',
    '\ufe0f\u1160',
    '\u0001',
    'a\0b',
    'a\ud83d',
  ])('%j is invalid', text => {
    expect(messageTextSchema.safeParse(text).success).toBe(false);
  });

  test('visible text is unchanged apart from trimming', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(messageTextSchema.parse(` <${text}> `)).toBe(`<${text}>`);
      }),
    );
  });
});

describe('reactions', () => {
  test.each(['😂', '👍\ufe0f', '❤️', '👍🏽', '🇹🇷', '👩‍👩‍👧‍👦', '1️⃣'])(
    '%s is one emoji',
    emoji => {
      expect(emojiSchema.safeParse(emoji).success).toBe(true);
    },
  );

  test.each(['', 'a', '1', '😂😂', '😂 '])('%j is not one emoji', text => {
    expect(emojiSchema.safeParse(text).success).toBe(false);
  });
});

describe('search text', () => {
  test.each([' @Deniz ', 'DENİZ', 'DENIZ', 'denız', '@ deniz'])(
    'the typed handle %j is deniz',
    typedHandle => {
      expect(normalizeHandle(typedHandle)).toBe('deniz');
    },
  );

  test('Turkish and English capitals fold to the same text', () => {
    const words = fc.string({ unit: fc.constantFrom(...'aiıİIşçğöü') });
    fc.assert(
      fc.property(words, fc.constantFrom('en', 'tr'), (word, language) => {
        expect(foldCase(word.toLocaleUpperCase(language))).toBe(foldCase(word));
      }),
    );
  });
});

describe('direction marks around copied text', () => {
  test('are removed from an address', () => {
    expect(emailSchema.parse('\u202aada@kikir.example\u202c')).toBe(
      'ada@kikir.example',
    );
  });

  test('are removed from a code', () => {
    expect(signInCodeSchema.parse('\u202a123456\u202c')).toBe('123456');
  });

  test('are removed from a handle', () => {
    expect(normalizeHandle('\u2066@deniz\u2069')).toBe('deniz');
  });
});

test('a name that merely lowercases to a known time zone is invalid', () => {
  const KELVIN_SIGN = '\u212a';
  timezoneSchema.parse('Asia/Tokyo');
  expect(timezoneSchema.safeParse(`Asia/To${KELVIN_SIGN}yo`).success).toBe(
    false,
  );
});
