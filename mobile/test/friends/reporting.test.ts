import { screen } from '@testing-library/react-native';
import { makeFriends } from '../support/memoryServer';
import { openProfile } from '../support/profile';
import { advanceTime, pressControl, renderNewUser } from '../support/renderApp';

async function renderUserProfile() {
  const { server, user, setOnline } = await renderNewUser();
  const reportedUser = server.createUser({ handle: 'bora' });
  await makeFriends(user, reportedUser);
  await openProfile('Friends', /@bora/);
  return {
    setOnline,
    getReport: () => user.record.reports.get(reportedUser.id),
  };
}

test('one press reports a user with the reason other', async () => {
  const { getReport } = await renderUserProfile();
  await pressControl('Report');
  expect(getReport()).toMatchObject({ targetType: 'user', reason: 'other' });
});

test('the toast can name the reason', async () => {
  const { getReport } = await renderUserProfile();
  await pressControl('Report');
  await pressControl('Add reason');
  await pressControl('Hate');
  expect(getReport()).toMatchObject({ reason: 'hate' });
});

test('Undo withdraws the report', async () => {
  const { getReport } = await renderUserProfile();
  await pressControl('Report');
  await pressControl('Undo');
  expect(getReport()).toBeUndefined();
});

test('Undo is offered for five seconds', async () => {
  await renderUserProfile();
  await pressControl('Report');
  await advanceTime(4_800);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a report made offline is sent on reconnection', async () => {
  const { getReport, setOnline } = await renderUserProfile();
  await setOnline(false);
  await pressControl('Report');
  await setOnline(true);
  expect(getReport()).toBeDefined();
});
