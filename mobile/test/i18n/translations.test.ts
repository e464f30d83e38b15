import { getTexts } from '../../src/i18n/resources';

const PLACEHOLDER_PATTERN = /{{.*?}}/g;

/** Returns each English text with its Turkish translation. */
function listPairs(english, turkish) {
  return typeof english === 'string'
    ? [{ english, turkish }]
    : Object.keys(english).flatMap(key =>
        listPairs(english[key], turkish[key]),
      );
}

const pairs = listPairs(getTexts('en'), getTexts('tr'));

test('no Turkish text is a copy of the English one', () => {
  const copies = pairs.filter(
    ({ english, turkish }) =>
      english === turkish &&
      /\p{L}/u.test(english.replace(PLACEHOLDER_PATTERN, '')),
  );
  expect(copies).toEqual([]);
});

test('no Turkish text has a placeholder that the English one lacks', () => {
  const mismatches = pairs.filter(({ english, turkish }) =>
    turkish
      .match(PLACEHOLDER_PATTERN)
      ?.some(placeholder => !english.includes(placeholder)),
  );
  expect(mismatches).toEqual([]);
});
