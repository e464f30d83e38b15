import { expect, test } from 'vitest';
import { createMeme } from '../support/memes';
import {
  createReporters,
  getMemeStatus,
  sendReport,
  toTarget,
} from '../support/reports';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = await setUpTestServer();
const staff = await createUser(server, { role: 'staff' });

async function createReportedMeme(reportCount) {
  const meme = await createMeme(server);
  const target = toTarget('meme', meme);
  const reporters = await createReporters(server, target, reportCount);
  return { meme, target, reporters };
}

test('two reports leave a meme live', async () => {
  const { meme } = await createReportedMeme(2);
  expect(await getMemeStatus(server, meme.id)).toBe('live');
});

test('three simultaneous reports hide a meme', { repeats: 8 }, async () => {
  const { meme } = await createReportedMeme(3);
  expect(await getMemeStatus(server, meme.id)).toBe('hidden');
});

test('a repeated report counts once', async () => {
  const { meme, target, reporters } = await createReportedMeme(2);
  await sendReport(reporters[0], target, 'spam');
  expect(await getMemeStatus(server, meme.id)).toBe('live');
});

test('undoing the third report restores the meme', async () => {
  const { meme, target, reporters } = await createReportedMeme(3);
  await reporters[2].call('withdrawReport', target);
  expect(await getMemeStatus(server, meme.id)).toBe('live');
});

test('undoing the fourth report leaves the meme hidden', async () => {
  const { meme, target, reporters } = await createReportedMeme(4);
  await reporters[3].call('withdrawReport', target);
  expect(await getMemeStatus(server, meme.id)).toBe('hidden');
});

test('undoing a report never reverses a staff hide', async () => {
  const { meme, target, reporters } = await createReportedMeme(3);
  await staff.call('hideMeme', { memeId: meme.id });
  await reporters[2].call('withdrawReport', target);
  expect(await getMemeStatus(server, meme.id)).toBe('hidden');
});

test('dismissing restores an auto-hidden meme', async () => {
  const { meme, target } = await createReportedMeme(3);
  await staff.call('dismissReports', target);
  expect(await getMemeStatus(server, meme.id)).toBe('live');
});

test('dismissed reporters do not count again, even after an undo', async () => {
  const { meme, target, reporters } = await createReportedMeme(3);
  await staff.call('dismissReports', target);
  for (const reporter of reporters) {
    await reporter.call('withdrawReport', target);
    await sendReport(reporter, target);
  }
  expect(await getMemeStatus(server, meme.id)).toBe('live');
});

test('three new reporters hide a dismissed meme again', async () => {
  const { meme, target } = await createReportedMeme(3);
  await staff.call('dismissReports', target);
  await createReporters(server, target, 3);
  expect(await getMemeStatus(server, meme.id)).toBe('hidden');
});
