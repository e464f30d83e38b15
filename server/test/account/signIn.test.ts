import { randomUUID } from 'node:crypto';
import { createApiClient } from '@kikir/dev/apiClient';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();
const { mailServer } = server.sandbox;
const WRONG_CODE_ERROR = { status: 401, code: 'wrong_code' };

function createEmail() {
  return `${randomUUID()}@kikir.example`;
}

async function requestCode(email, language = 'en') {
  await server.call('requestSignInCode', { email, language });
  return mailServer.getLatestCode(email);
}

function signIn(email, token, attemptId?) {
  return server.call('signIn', {
    provider: 'email',
    email,
    token,
    timezone: 'Europe/Istanbul',
    attemptId,
  });
}

function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in codes', () => {
  test('the first sign-in creates an account without a handle', async () => {
    const email = createEmail();
    const { token } = await signIn(email, await requestCode(email));
    expect(
      await createApiClient(server.url, token).call('getMe'),
    ).toMatchObject({
      email,
      handle: null,
      categories: [],
      timezone: 'Europe/Istanbul',
    });
  });

  test('the mail and the new account use the requested language', async () => {
    const email = createEmail();
    const code = await requestCode(email, 'tr');
    expect(mailServer.inbox[0].subject).toBe(`Kikir kodun: ${code}`);
    expect((await signIn(email, code)).user.language).toBe('tr');
  });

  test('an address with capitals and a code with spaces reach the same account', async () => {
    const user = await createUser(server);
    const code = await requestCode(user.email);
    const result = await signIn(
      ` ${user.email.toLocaleUpperCase('tr')} `,
      ` ${code.slice(0, 3)} ${code.slice(3)}`,
    );
    expect(result.user.id).toBe(user.id);
  });

  test.each([undefined, 'second attempt'])(
    'a used code is rejected with attemptId %s',
    async attemptId => {
      const email = createEmail();
      const code = await requestCode(email);
      await signIn(email, code);
      await expect(signIn(email, code, attemptId)).rejects.toMatchObject(
        WRONG_CODE_ERROR,
      );
    },
  );

  test('a retry of the same attempt succeeds after the code was used', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const attemptId = randomUUID();
    const first = await signIn(email, code, attemptId);
    expect((await signIn(email, code, attemptId)).user.id).toBe(first.user.id);
  });

  test('only the newest two codes are valid', async () => {
    const email = createEmail();
    const oldestCode = await requestCode(email);
    const middleCode = await requestCode(email);
    await requestCode(email);
    await expect(signIn(email, oldestCode)).rejects.toMatchObject(
      WRONG_CODE_ERROR,
    );
    expect((await signIn(email, middleCode)).user.email).toBe(email);
  });

  test('an expired code is rejected', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await server.database.execute(
      `UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email = $1`,
      [email],
    );
    await expect(signIn(email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  test("a code is rejected for another person's address", async () => {
    const code = await requestCode(createEmail());
    await expect(signIn(createEmail(), code)).rejects.toMatchObject(
      WRONG_CODE_ERROR,
    );
  });

  test.each(['suspended', 'deleting'])(
    'a %s account is refused with that reason',
    async status => {
      const { email } = await createUser(server, { status });
      await expect(
        signIn(email, await requestCode(email)),
      ).rejects.toMatchObject({ status: 403, code: status });
    },
  );
});

describe('rate limits', () => {
  test('of 12 concurrent wrong codes only 5 are checked', async () => {
    const email = createEmail();
    const wrongCode = getOtherCode(await requestCode(email));
    const errors = await Promise.all(
      Array.from({ length: 12 }, () =>
        signIn(email, wrongCode).catch(error => error),
      ),
    );
    expect(errors.map(error => error.status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(7).fill(429),
    ]);
  });

  test('after 5 wrong codes the correct one gets 429 with the wait', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await Promise.allSettled(
      Array.from({ length: 5 }, () => signIn(email, getOtherCode(code))),
    );
    await expect(signIn(email, code)).rejects.toMatchObject({
      status: 429,
      retryAfterSeconds: expect.closeTo(600, -2),
    });
  });

  test('the eleventh code request for an address gets 429', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));
    await expect(requestCode(email)).rejects.toMatchObject({ status: 429 });
  });
});

describe('sessions', () => {
  test('sign-out revokes that session only', async () => {
    const user = await createUser(server);
    const { token } = await signIn(user.email, await requestCode(user.email));
    await user.call('signOut');
    await expect(user.call('getMe')).rejects.toMatchObject({ status: 401 });
    expect((await createApiClient(server.url, token).call('getMe')).id).toBe(
      user.id,
    );
  });

  test('an expired session is rejected', async () => {
    const user = await createUser(server);
    await server.database.execute(
      'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
      [user.id],
    );
    await expect(user.call('getMe')).rejects.toMatchObject({ status: 401 });
  });

  test('using a session extends it', async () => {
    const user = await createUser(server);
    await server.database.execute(
      `UPDATE sessions SET expires_at = now() + interval '1 hour' WHERE user_id = $1`,
      [user.id],
    );
    await user.call('getMe');
    const session = await server.database.queryRow(
      `SELECT expires_at > now() + interval '89 days' AS is_extended FROM sessions WHERE user_id = $1`,
      [user.id],
    );
    expect(session).toEqual({ is_extended: true });
  });
});
