import { describe, expect, test } from 'vitest';
import { soulmatesJob } from '../../src/jobs/soulmates';
import { createMemes } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, makeFriends } from '../support/users';

const server = await setUpTestServer();
const staff = await createUser(server, { role: 'staff' });
const memeIds = (await createMemes(server, 20)).map(meme => meme.id);

function runSoulmatesJob() {
  return soulmatesJob.run(server.context, () => {});
}

/** Creates a user who swiped the first `swipeCount` memes and laughed at the first `laughCount`. */
async function createSwiper(laughCount, swipeCount) {
  const user = await createUser(server);
  await server.database.execute(
    `INSERT INTO swipes (user_id, meme_id, id, verdict, is_exploration, at)
     SELECT $1, meme_id, gen_random_uuid(),
            CASE WHEN position <= $3 THEN 'laugh' ELSE 'meh' END, false, now()
     FROM unnest($2::uuid[]) WITH ORDINALITY swiped (meme_id, position)`,
    [user.id, memeIds.slice(0, swipeCount), laughCount],
  );
  return user;
}

/** Creates a user who laughed at every meme, with a friend for each `[agreeingCount, commonCount]`. */
async function createUserWithFriends(...agreements) {
  const user = await createSwiper(20, 20);
  const friends = await Promise.all(
    agreements.map(agreement => createSwiper(...agreement)),
  );
  await Promise.all(friends.map(friend => makeFriends(server, user, friend)));
  await runSoulmatesJob();
  return [user, ...friends];
}

async function getSoulmate(user) {
  return (await user.call('getMe')).soulmate;
}

describe('the soulmates job', () => {
  test('nine common memes are not enough', async () => {
    const [user] = await createUserWithFriends([9, 9]);
    expect(await getSoulmate(user)).toBeNull();
  });

  test('ten common memes qualify, scored as agreeing ÷ common', async () => {
    const [user, friend] = await createUserWithFriends([7, 10], [9, 9]);
    expect(await getSoulmate(user)).toMatchObject({
      id: friend.id,
      score: 0.7,
    });
  });

  test('a shared meh counts as agreement', async () => {
    const [ada, deniz] = [await createSwiper(0, 10), await createSwiper(0, 10)];
    await makeFriends(server, ada, deniz);
    await runSoulmatesJob();
    expect(await getSoulmate(ada)).toMatchObject({ score: 1 });
  });

  test('the highest score beats more common memes', async () => {
    const [user, friend] = await createUserWithFriends([9, 10], [17, 20]);
    expect(await getSoulmate(user)).toMatchObject({ id: friend.id });
  });

  test('a tie goes to more common memes', async () => {
    const [user, friend] = await createUserWithFriends(
      [16, 20],
      [8, 10],
      [12, 15],
    );
    expect(await getSoulmate(user)).toMatchObject({ id: friend.id });
  });

  test('a one-way follow does not qualify', async () => {
    const [fan, star] = [
      await createSwiper(20, 20),
      await createSwiper(20, 20),
    ];
    await fan.call('followUser', { userId: star.id });
    await runSoulmatesJob();
    expect(await getSoulmate(fan)).toBeNull();
  });

  test('a soulmate who no longer qualifies is removed', async () => {
    const [user, friend] = await createUserWithFriends([10, 10]);
    await server.database.execute(
      'DELETE FROM swipes WHERE user_id = $1 AND meme_id = $2',
      [friend.id, memeIds[0]],
    );
    await runSoulmatesJob();
    expect(await getSoulmate(user)).toBeNull();
  });

  test('the runner-up replaces a suspended soulmate', async () => {
    const [user, best, runnerUp] = await createUserWithFriends(
      [10, 10],
      [5, 10],
    );
    await staff.call('suspendUser', { userId: best.id });
    await runSoulmatesJob();
    expect(await getSoulmate(user)).toMatchObject({ id: runnerUp.id });
  });
});

test.each([
  [
    'an unfollow',
    (user, friend) => friend.call('unfollowUser', { userId: user.id }),
  ],
  ['a block', (user, friend) => friend.call('blockUser', { userId: user.id })],
  [
    'a suspension',
    (_user, friend) => staff.call('suspendUser', { userId: friend.id }),
  ],
  ['a deletion', (_user, friend) => friend.call('deleteMe')],
])('%s clears a soulmate at once', async (_name, endRelationship) => {
  const [user, friend] = await createUserWithFriends([10, 10]);
  await endRelationship(user, friend);
  expect(await getSoulmate(user)).toBeNull();
});

test('no user is skipped between batches', async () => {
  const [user, ...friends] = await createUserWithFriends(
    ...Array(210).fill([5, 10]),
  );
  const rows = await server.database.queryRows(
    'SELECT user_id FROM soulmates WHERE soulmate_id = $1',
    [user.id],
  );
  expect(rows).toHaveLength(friends.length);
});
