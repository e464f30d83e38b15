import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildMeme } from '../support/builders';
import { toPage } from '../support/memoryServer/records';
import { openProfile } from '../support/profile';
import { pressControl, renderNewUser } from '../support/renderApp';

const meme = buildMeme();
const target = { targetType: 'meme', targetId: meme.id };
const entryFields = { meme, user: null, createdAt: meme.createdAt };

/** Opens a queue with one reported meme, which the route `commandName` closes. */
async function renderReportQueue(commandName) {
  const { server, transport } = await renderNewUser({ role: 'staff' });
  const items = [
    {
      ...target,
      ...entryFields,
      reportCount: 3,
      reasons: ['spam'],
      text: null,
    },
  ];
  server.handlers.listReportedItems = () => toPage(items);
  server.handlers[commandName] = () => void items.pop();
  await openProfile('Settings', 'Moderation');
  return { server, transport };
}

test.each([
  ['Dismiss', 'dismissReports', target],
  ['Hide meme', 'hideMeme', { memeId: meme.id }],
])(
  '%s closes the reports against a meme',
  async (label, commandName, input) => {
    const { transport } = await renderReportQueue(commandName);
    await pressControl(label);
    expect(transport.listRequests(commandName)).toEqual([input]);
    expect(screen.getByText(/^No open reports/)).toBeOnTheScreen();
  },
);

test('a meme from an outside source has no user to suspend', async () => {
  await renderReportQueue('hideMeme');
  expect(screen.getByText('Meme · 3 reports')).toBeOnTheScreen();
  expect(screen.queryByText('Suspend user')).toBeNull();
});

test('the log undoes a hide', async () => {
  const { server, transport } = await renderReportQueue('unhideMeme');
  server.handlers.listStaffActions = () =>
    toPage([
      {
        ...entryFields,
        id: randomUUID(),
        kind: 'hide',
        staffHandle: 'ada',
        canUndo: true,
      },
    ]);
  await pressControl('Log', 'radio');
  await pressControl('Undo: Meme hidden');
  expect(transport.listRequests('unhideMeme')).toEqual([{ memeId: meme.id }]);
});
