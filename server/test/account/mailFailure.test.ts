import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { setUpTestServer } from '../support/setUpTestServer';

const UNKNOWN_MAILBOX_STATUS = '5.1.1';
const RELAY_DENIED_STATUS = '5.7.1';

const logLines = [];
const server = await setUpTestServer({
  dependencies: {
    logger: createLogger('error', { write: line => logLines.push(line) }),
  },
});

/** Requests a code that the SMTP server rejects, and returns the API's error. */
function requestRejectedCode(email, statusCode) {
  server.sandbox.mailServer.rejectRecipient(email, statusCode);
  return server.call('requestSignInCode', { email }).catch(error => error);
}

test('an address without a mailbox is invalid input', async () => {
  expect(
    await requestRejectedCode('typo@kikir.example', UNKNOWN_MAILBOX_STATUS),
  ).toMatchObject({ status: 400, message: expect.stringContaining('email') });
});

test('any other SMTP rejection is a failure of the server', async () => {
  expect(
    await requestRejectedCode('valid@kikir.example', RELAY_DENIED_STATUS),
  ).toMatchObject({ status: 503, code: 'unavailable' });
});

test('the log holds the SMTP response without the address', async () => {
  await requestRejectedCode('private@kikir.example', RELAY_DENIED_STATUS);
  expect(logLines.at(-1)).toContain(RELAY_DENIED_STATUS);
  expect(logLines.at(-1)).not.toContain('private@kikir.example');
});
