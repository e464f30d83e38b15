import { ROUTES } from '@kikir/common';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createRouteScenario,
  ROUTE_NAMES,
  sendRawRequest,
} from '../support/routeScenario';
import { updateRow } from '../support/rows';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
// As the owner's friend and a staff member, the caller passes every access check.
const { friend: caller, inputs } = await createRouteScenario(server);
await updateRow(server.database, 'users', caller.id, { role: 'staff' });

/** Invalid in every field. A URL or a form carries only these; JSON carries the others too. */
const INVALID_STRINGS = ['nul\0byte', '9'.repeat(5000)];
const INVALID_JSON_VALUES = [
  ...INVALID_STRINGS,
  'lone\ud800',
  -1.5,
  { key: 'value' },
  [[[['nested']]]],
];

const JSON_BODY_ROUTES = ROUTE_NAMES.filter(
  name => ROUTES[name].method !== 'get' && name !== 'uploadMeme',
);
const FIELDS = ROUTE_NAMES.flatMap(name =>
  Object.keys(inputs[name]).map(field => ({
    name,
    field,
    isJson:
      JSON_BODY_ROUTES.includes(name) &&
      !ROUTES[name].path.includes(`:${field}`),
  })),
);

function sendWithField({ name, field }, value) {
  return sendRawRequest(
    server,
    name,
    { ...inputs[name], [field]: value },
    caller.token,
  );
}

test.each(FIELDS)('$name rejects an invalid $field by name', async target => {
  for (const value of target.isJson ? INVALID_JSON_VALUES : INVALID_STRINGS) {
    expect(await sendWithField(target, value)).toEqual({
      status: 400,
      text: expect.stringContaining(target.field),
    });
  }
});

test.each(Object.keys(inputs.recordSwipes.swipes[0]))(
  'recordSwipes rejects a swipe with an invalid %s by name',
  async field => {
    for (const value of [...INVALID_JSON_VALUES, '0000-01-01T00:00:00Z']) {
      const swipes = [{ ...inputs.recordSwipes.swipes[0], [field]: value }];
      expect(
        await sendRawRequest(server, 'recordSwipes', { swipes }, caller.token),
      ).toEqual({
        status: 400,
        text: expect.stringContaining(`swipes.0.${field}`),
      });
    }
  },
);

test.each(FIELDS)('$name never fails on an arbitrary $field', async target => {
  const strings = fc.oneof(
    fc.uuid(),
    fc.string({ unit: 'grapheme' }),
    fc.maxSafeInteger().map(String),
  );
  await fc.assert(
    fc.asyncProperty(
      target.isJson ? fc.oneof(strings, fc.jsonValue()) : strings,
      async value => {
        expect((await sendWithField(target, value)).status).toBeLessThan(500);
      },
    ),
    {
      numRuns: 12,
      examples: [
        ['9'.repeat(18)],
        [Number.MAX_SAFE_INTEGER],
        [caller.id],
        [''],
      ],
    },
  );
});

describe.each(JSON_BODY_ROUTES)('%s', name => {
  test.each([
    ['truncated JSON', '{"key":', 400, 'JSON'],
    [
      'a deeply nested array',
      '['.repeat(40_000) + ']'.repeat(40_000),
      400,
      'must be a JSON object',
    ],
    [
      'an oversized body',
      JSON.stringify({ key: 'x'.repeat(110_000) }),
      413,
      '102400 bytes',
    ],
  ])('rejects %s', async (_description, body, status, cause) => {
    expect(
      await sendRawRequest(server, name, inputs[name], caller.token, body),
    ).toEqual({ status, text: expect.stringContaining(cause) });
  });
});

test.each([
  ['/users/%E0%A4%A', 400, 'invalid_input'],
  ['/no-such-route', 404, 'not_found'],
])('GET %s responds %i in the error format', async (path, status, code) => {
  const response = await fetch(server.url + path);
  expect([response.status, (await response.json()).error.code]).toEqual([
    status,
    code,
  ]);
});
