import { readFile } from 'node:fs/promises';
import dotenv from 'dotenv';
import { expect, test } from 'vitest';
import { parseSettings } from '../../src/settings';

const example = dotenv.parse(
  await readFile(new URL('../../../.env.example', import.meta.url)),
);

test('.env.example is valid', () => {
  expect(parseSettings(example)).toMatchObject({
    port: 3000,
    trustedProxyCount: 1,
    mailFrom: 'Kikir <hello@example.com>',
  });
});

test('surrounding spaces, a trailing slash and an empty optional value change nothing', () => {
  const typedEnvironment = {
    ...example,
    PUBLIC_URL: ' https://API.example.com/ ',
    PORT: '',
  };
  expect(parseSettings(typedEnvironment)).toEqual(parseSettings(example));
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/kikir'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'api.example.com'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PUBLIC_URL', 'https://example.com/api'],
  ['TRUST_PROXY', undefined],
  ['TRUST_PROXY', 'true'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Kikir'],
  ['CONTACT_EMAIL', undefined],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseSettings({ ...example, [name]: value })).toThrow(
    `${name}: must`,
  );
});
