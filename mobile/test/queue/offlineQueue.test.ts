import { randomUUID } from 'node:crypto';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { buildSwipe } from '../support/builders';
import {
  failRequest,
  respondWithError,
} from '../support/memoryServer/transport';
import { createServices } from '../support/services';

const MAX_RETRY_DELAY_MS = 30_000;

function enqueueSwipe(queue, meme) {
  const swipe = buildSwipe(meme);
  queue.enqueue({ route: 'recordSwipes', input: { swipes: [swipe] } });
  return swipe.id;
}

function listStoredIds(user) {
  return user.record.swipes.map(({ id }) => id);
}

function waitForTimeout(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

beforeEach(() => onlineManager.setOnline(true));

test.each(['internal', 'rate_limited', 'unauthenticated'])(
  'a write is kept after the error %s',
  async code => {
    const { queue, memes, transport } = await createServices(1);
    transport.interceptors.recordSwipes = respondWithError(code);
    enqueueSwipe(queue, memes[0]);
    await queue.flush();
    expect(queue.store.getState().writes).toHaveLength(1);
  },
);

test('a refused write is dropped, and the next one is sent', async () => {
  const { queue, memes } = await createServices(1);
  const statuses = [];
  queue.onResult(({ status }) => statuses.push(status));
  queue.enqueue({
    route: 'laughAtMessage',
    input: { messageId: randomUUID() },
  });
  enqueueSwipe(queue, memes[0]);
  await queue.flush();
  expect(statuses).toEqual(['refused', 'sent']);
});

test('the undo of a swipe that was never stored is not a refusal', async () => {
  const { queue } = await createServices(0);
  const statuses = [];
  queue.onResult(({ status }) => statuses.push(status));
  queue.enqueue({ route: 'undoSwipe', input: { swipeId: randomUUID() } });
  await queue.flush();
  expect(statuses).toEqual(['sent']);
});

test('the delay between retries doubles', async () => {
  const { queue, memes, transport } = await createServices(1);
  const startTime = Date.now();
  const attemptTimes = [];
  transport.interceptors.recordSwipes = () => {
    attemptTimes.push(Date.now() - startTime);
    failRequest();
  };
  enqueueSwipe(queue, memes[0]);
  await jest.advanceTimersByTimeAsync(8_000);
  expect(attemptTimes).toEqual([0, 1_000, 3_000, 7_000]);
});

test('offline swipes are sent in batches of at most 100', async () => {
  const { queue, memes, transport } = await createServices(130);
  onlineManager.setOnline(false);
  memes.forEach(meme => enqueueSwipe(queue, meme));
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(
    transport.listRequests('recordSwipes').map(({ swipes }) => swipes.length),
  ).toEqual([100, 30]);
});

test('a write is sent although storage is full', async () => {
  const { queue, memes, device, user } = await createServices(1);
  device.keyValueStore.setItem = () =>
    Promise.reject(new Error('Storage is full'));
  const swipeId = enqueueSwipe(queue, memes[0]);
  await queue.flush();
  expect(listStoredIds(user)).toEqual([swipeId]);
});

const FAULTS = {
  none: respond => respond(),
  droppedRequest: failRequest,
  serverError: respondWithError('internal'),
  slowRequest: respond => waitForTimeout(2_500).then(respond),
  lostResponse(respond) {
    respond();
    failRequest();
  },
  slowResponse(respond) {
    const output = respond();
    return waitForTimeout(2_500).then(() => output);
  },
};
const MAX_STEP_COUNT = 40;
const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      'swipe',
      'swipe',
      'swipe',
      'undo',
      'restart',
      'toggleConnection',
    ),
    delayMs: fc.constantFrom(0, 0, 1_000, 5_000),
  }),
  { maxLength: MAX_STEP_COUNT, size: 'max' },
);
const faultsArbitrary = fc.array(fc.constantFrom(...Object.keys(FAULTS)), {
  maxLength: 30,
  size: 'max',
});

test('each swipe is stored exactly once and in order, despite faults and restarts', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      const { memes, user, transport, openQueue, ...services } =
        await createServices(MAX_STEP_COUNT);
      let { queue } = services;
      const remainingFaults = [...faults];
      const injectFault = respond =>
        FAULTS[remainingFaults.shift() ?? 'none'](respond);
      transport.interceptors.recordSwipes = injectFault;
      transport.interceptors.undoSwipe = injectFault;
      const expectedIds = [];

      for (const [index, { action, delayMs }] of steps.entries()) {
        if (action === 'swipe') {
          expectedIds.push(enqueueSwipe(queue, memes[index]));
        } else if (action === 'undo' && expectedIds.length > 0) {
          queue.enqueue({
            route: 'undoSwipe',
            input: { swipeId: expectedIds.pop() },
          });
        } else if (action === 'restart') {
          queue.close();
          queue = await openQueue();
          void queue.flush();
        } else if (action === 'toggleConnection') {
          onlineManager.setOnline(!onlineManager.isOnline());
        }
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      onlineManager.setOnline(true);
      await jest.advanceTimersByTimeAsync(
        (faults.length + 1) * MAX_RETRY_DELAY_MS,
      );
      queue.close();

      expect(listStoredIds(user)).toEqual(expectedIds);
      expect(queue.store.getState().writes).toEqual([]);
    }),
  ));
