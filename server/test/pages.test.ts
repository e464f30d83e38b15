import { randomUUID } from 'node:crypto';
import { LANGUAGES, PAGE_PATHS } from '@kikir/common';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from './support/setUpTestServer';
import { createUser } from './support/users';

const server = await setUpTestServer();
const { mailServer } = server.sandbox;

async function fetchPage(path, options = {}) {
  const response = await fetch(server.url + path, options);
  return { status: response.status, html: await response.text() };
}

function submitDeletionForm(fields, language = 'en') {
  return fetchPage(`${PAGE_PATHS.deleteAccount}?language=${language}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
}

/** Returns the responses to both steps. */
async function completeDeletionForm(email, attemptId = randomUUID()) {
  const codePage = await submitDeletionForm({ email });
  const code = mailServer.getLatestCode(email);
  return [codePage, await submitDeletionForm({ email, code, attemptId })];
}

async function getAccountStatus(user) {
  const { status } = await server.database.queryRequiredRow(
    'SELECT status FROM users WHERE id = $1',
    [user.id],
  );
  return status;
}

describe.each(Object.values(PAGE_PATHS))('%s', path => {
  test.each(LANGUAGES)(
    'is served in %s with the contact address',
    async language => {
      const { html } = await fetchPage(`${path}?language=${language}`);
      expect(html).toContain(`<html lang="${language}">`);
      expect(html).toContain('href="mailto:support@kikir.example"');
    },
  );
});

test("a page without a language follows the browser's", async () => {
  const { html } = await fetchPage(PAGE_PATHS.terms, {
    headers: { 'Accept-Language': 'tr-TR,tr;q=0.9,en;q=0.5' },
  });
  expect(html).toContain('<h1>Kullanım koşulları</h1>');
});

test('an unknown language gives English', async () => {
  const { html } = await fetchPage(`${PAGE_PATHS.terms}?language=de`);
  expect(html).toContain('<h1>Terms of use</h1>');
});

describe('the deletion form', () => {
  test.each(['active', 'suspended'])(
    'deletes an account that is %s',
    async status => {
      const user = await createUser(server, { status });
      await completeDeletionForm(user.email);
      expect(await getAccountStatus(user)).toBe('deleting');
    },
  );

  test('takes an address and a code as people type them', async () => {
    const user = await createUser(server, { email: 'irem@kikir.example' });
    const email = ' İrem@Kikir.example ';
    await submitDeletionForm({ email });
    const code = mailServer.getLatestCode(user.email).replace(/\d{3}/, '$& ');
    await submitDeletionForm({ email, code });
    expect(await getAccountStatus(user)).toBe('deleting');
  });

  test("mails the code in the page's language", async () => {
    await submitDeletionForm({ email: 'turkish@kikir.example' }, 'tr');
    expect(mailServer.inbox[0].subject).toContain('Kikir kodun');
  });

  test.each(['', '12', '000000'])(
    'deletes nothing with the wrong code "%s"',
    async code => {
      const user = await createUser(server);
      const { html } = await submitDeletionForm({ email: user.email, code });
      expect(html).toContain('That code is wrong or has expired');
      expect(await getAccountStatus(user)).toBe('active');
    },
  );

  test('names the wait after five wrong codes', async () => {
    const fields = { email: 'guesser@kikir.example', code: '000000' };
    for (let attempt = 0; attempt < 5; attempt++) {
      await submitDeletionForm(fields);
    }
    expect(await submitDeletionForm(fields)).toEqual({
      status: 429,
      html: expect.stringContaining('Try again in 10 minutes'),
    });
  });

  test('succeeds again when it is submitted twice', async () => {
    const { email } = await createUser(server);
    const attemptId = randomUUID();
    const [, donePage] = await completeDeletionForm(email, attemptId);
    const code = mailServer.getLatestCode(email);
    expect(await submitDeletionForm({ email, code, attemptId })).toEqual(
      donePage,
    );
  });

  test('responds alike whether or not the address has an account', async () => {
    async function getMaskedResponses(email) {
      return JSON.stringify(await completeDeletionForm(email))
        .replaceAll(email, 'EMAIL')
        .replace(/[\da-f-]{36}/, 'ATTEMPT_ID');
    }
    const user = await createUser(server);
    expect(await getMaskedResponses('nobody@kikir.example')).toBe(
      await getMaskedResponses(user.email),
    );
  });

  test('shows a refused address again as text', async () => {
    expect(await submitDeletionForm({ email: '"><b>me</b>' })).toEqual({
      status: 400,
      html: expect.stringContaining('value="&quot;&gt;&lt;b&gt;me&lt;/b&gt;"'),
    });
  });

  test('refuses a request without a form', async () => {
    expect(
      await fetchPage(PAGE_PATHS.deleteAccount, { method: 'POST' }),
    ).toMatchObject({ status: 400 });
  });
});
