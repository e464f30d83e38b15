import type { Swipe } from '@kikir/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSwipeHistoryCache } from '../../src/services/swipes/swipeHistoryCache';
import { createMemes } from '../support/memes';
import { setUpTestServer } from '../support/setUpTestServer';
import { swipeMemes } from '../support/swipes';
import { createUser } from '../support/users';

const server = await setUpTestServer();

test("an instance's cached history follows the swipes and undos that another instance handles", async () => {
  const memes = await createMemes(server, 10);
  const stepsArbitrary = fc.array(
    fc.constantFrom('laugh', 'meh', 'undo', 'read'),
    { maxLength: memes.length },
  );
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const user = await createUser(server);
      const cache = createSwipeHistoryCache(server.database);
      const swipes: Swipe[] = [];
      for (const step of steps) {
        if (step === 'read') {
          await cache.getCurrent(user.id);
        } else if (step !== 'undo') {
          swipes.push(
            ...(await swipeMemes(user, [memes[swipes.length]], step)),
          );
        } else if (swipes.length > 0) {
          await user.call('undoSwipe', { swipeId: swipes.pop()!.id });
        }
      }
      expect((await cache.getCurrent(user.id)).laughFlags).toEqual(
        swipes.map(swipe => swipe.verdict === 'laugh'),
      );
    }),
    { numRuns: 20, examples: [[['meh', 'laugh', 'read', 'undo', 'meh']]] },
  );
});
