import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  emojiSchema,
  foldCase,
  messageTextSchema,
  normalizeHandle,
} from '../src';

describe('message text', () => {
  test('its length is counted in code points', () => {
    expect(messageTextSchema.safeParse('😂'.repeat(1000)).success).toBe(true);
    expect(messageTextSchema.safeParse('a'.repeat(1001)).success).toBe(false);
  });

  test.each(['', ' \n\t', '\u200b\u00a0', 'a\0b', 'a\ud83d'])(
    '%j is invalid',
    text => {
      expect(messageTextSchema.safeParse(text).success).toBe(false);
    },
  );

  test('visible text is unchanged apart from trimming', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(messageTextSchema.parse(` <${text}> `)).toBe(`<${text}>`);
      }),
    );
  });
});

describe('reactions', () => {
  test.each(['😂', '❤️', '👍🏽', '🇹🇷', '👩‍👩‍👧‍👦', '1️⃣'])('%s is one emoji', emoji => {
    expect(emojiSchema.safeParse(emoji).success).toBe(true);
  });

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
