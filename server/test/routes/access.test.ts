import { ROUTES } from '@kikir/common';
import { describe, expect, test } from 'vitest';
import { readAccountViews } from '../support/accountViews';
import {
  createRouteScenario,
  PRIVATE_TEXT,
  ROUTE_NAMES,
  sendRawRequest,
} from '../support/routeScenario';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();
const { owner, inputs } = await createRouteScenario(server);

/** The refusals that a non-friend gets when the input refers to the owner's records. Other routes succeed. */
const NON_FRIEND_REFUSALS = {
  setHandle: 409,
  undoSwipe: 404,
  acceptFollowRequest: 404,
  getThread: 404,
  markThreadRead: 404,
  listMessages: 404,
  sendMessage: 403,
  setReaction: 404,
  laughAtMessage: 404,
  createMute: 404,
  createReport: 404,
};
const BLOCKED_USER_REFUSALS = {
  ...NON_FRIEND_REFUSALS,
  getUser: 404,
  followUser: 404,
};

function listRoutes(...accessLevels) {
  return ROUTE_NAMES.filter(name => accessLevels.includes(ROUTES[name].access));
}

function callRoute(name, token?) {
  return sendRawRequest(server, name, inputs[name], token);
}

async function createBlockedUser() {
  const user = await createUser(server);
  await owner.call('blockUser', { userId: user.id });
  return user;
}

/** Blocks are read as rows, because the blocked list rightly changes when a caller is renamed or deleted. */
async function readOwnerRecords() {
  const blocks = await server.database.queryRows(
    'SELECT * FROM blocks WHERE blocker_id = $1 ORDER BY sequence',
    [owner.id],
  );
  return { ...(await readAccountViews(owner)), blocks };
}

test('the scenario has an input for every route', () => {
  expect(Object.keys(inputs).sort()).toEqual(ROUTE_NAMES.toSorted());
});

test('only status and sign-in routes are public', () => {
  expect(listRoutes('public')).toEqual([
    'getHealth',
    'getServerInfo',
    'requestSignInCode',
    'signIn',
  ]);
});

describe.each(listRoutes('session', 'member', 'staff'))('%s', name => {
  test('rejects a request without a token', async () => {
    expect((await callRoute(name)).status).toBe(401);
  });

  test('rejects a suspended user, even a staff member', async () => {
    const user = await createUser(server, {
      role: 'staff',
      status: 'suspended',
    });
    expect((await callRoute(name, user.token)).status).toBe(401);
  });
});

test.each(listRoutes('member'))(
  '%s rejects a user without a handle',
  async name => {
    const user = await createUser(server, { handle: null });
    expect(await callRoute(name, user.token)).toEqual({
      status: 403,
      text: expect.stringContaining('handle_required'),
    });
  },
);

test.each(
  ROUTE_NAMES.filter(name => ROUTES[name].path.startsWith('/moderation')),
)('%s rejects a user who is not staff', async name => {
  expect((await callRoute(name, owner.token)).status).toBe(403);
});

describe.each([
  ['a non-friend', () => createUser(server), NON_FRIEND_REFUSALS],
  ['a blocked user', createBlockedUser, BLOCKED_USER_REFUSALS],
])('%s', (_description, createCaller, refusals) => {
  test.each(listRoutes('session', 'member'))(
    'gets nothing private of the owner from %s',
    async name => {
      const { status, text } = await callRoute(
        name,
        (await createCaller()).token,
      );
      expect(status).toBeOneOf(
        name in refusals ? [refusals[name]] : [200, 204],
      );
      expect(text).not.toContain(PRIVATE_TEXT);
      expect(text).not.toContain(owner.email);
    },
  );

  test("changes none of the owner's records, except by following", async () => {
    const names = listRoutes('session', 'member', 'staff').filter(
      name => name !== 'followUser',
    );
    const callers = await Promise.all(names.map(() => createCaller()));
    const recordsBefore = await readOwnerRecords();

    await Promise.all(
      names.map((name, index) => callRoute(name, callers[index].token)),
    );

    expect(await readOwnerRecords()).toEqual(recordsBefore);
  });
});
