import { expect, test } from './support/fixtures';
import { i18n } from './support/i18n';
import { openProfile } from './support/profile';
import { createTourDriver } from './support/tour/driver';
import { createTourScenario } from './support/tour/scenario';
import { visitAllScreens } from './support/tour/visitAllScreens';

/** Initials, language codes, and the name of English in the language toggle. */
const LANGUAGE_NEUTRAL_PATTERN = /^(\p{Lu}{2}|\p{L}|English)$/u;
const EMAIL_PATTERN = /\S+@\S+/g;

function splitWords(text: string) {
  return text.toLocaleLowerCase('tr').match(/\p{L}+/gu) ?? [];
}

/** Surrounds each word with spaces, so that a substring match covers whole words only. */
function delimitWords(text: string) {
  return splitWords(text)
    .map(word => ` ${word} `)
    .join('');
}

function listStrings(texts: object): string[] {
  return Object.values(texts).flatMap(value =>
    typeof value === 'string' ? value : listStrings(value),
  );
}

const TURKISH_WORDS = new Set(
  [...listStrings(i18n.getDataByLanguage('tr')), 'KIKIR', 'Türkçe'].flatMap(
    text => splitWords(text.replace(/{{.*?}}|<.*?>/g, ' ')),
  ),
);

/** Returns every text and accessibility label on the page. */
function readTexts(page): Promise<string[]> {
  return page
    .locator('body *:not(script, style)')
    .evaluateAll(elements =>
      elements
        .flatMap(element => [
          ...[...element.childNodes].map(node => node.nodeValue),
          ...['aria-label', 'placeholder', 'alt'].map(name =>
            element.getAttribute(name),
          ),
        ])
        .filter(Boolean),
    );
}

/** Returns the delimited words that users and sources wrote, which the app never translates. Longest first. */
async function listUserContent({ database }): Promise<string[]> {
  const rows = await database.queryRows(
    `SELECT content FROM (
       SELECT unnest(ARRAY[caption, alt_text, creator_name, community_name]) FROM memes
       UNION SELECT unnest(ARRAY[handle, display_name]) COLLATE "default" FROM users
       UNION SELECT text FROM messages
     ) contents (content)
     WHERE content <> ''`,
  );
  return rows
    .map(row => delimitWords(row.content))
    .sort((first, second) => second.length - first.length);
}

function isTurkish(text: string, userContent: string[]) {
  const appText = userContent.reduce(
    (remainder, content) => remainder.replaceAll(content, ''),
    delimitWords(text.replace(EMAIL_PATTERN, '')),
  );
  return (
    LANGUAGE_NEUTRAL_PATTERN.test(text) ||
    splitWords(appText).every(word => TURKISH_WORDS.has(word))
  );
}

test('Acceptance 12: Language', async ({ createMember, openPhone, server }) => {
  test.slow();
  const scenario = await createTourScenario(server, createMember);
  const page = await openPhone(scenario.user, { reducedMotion: 'reduce' });
  await openProfile(page, 'Settings');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await page.getByRole('button', { name: 'Geri' }).click();
  await expect(page.getByText('CAPS ÇAYLAĞI')).toBeVisible();

  const texts = new Set<string>();
  const driver = createTourDriver(page, 'tr', async () => {
    (await readTexts(page)).forEach(text => texts.add(text));
  });
  await visitAllScreens(driver, scenario);

  const userContent = await listUserContent(server);
  expect(texts).toContain('KIKIRTI TÜCCARI');
  expect([...texts].filter(text => !isTurkish(text, userContent))).toEqual([]);
});
