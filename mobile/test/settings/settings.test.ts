import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderDeck } from '../support/deck';
import { respondWithError } from '../support/memoryServer/transport';
import { openProfile } from '../support/profile';
import {
  advanceTime,
  pressControl,
  pressSheetButton,
  renderNewUser,
} from '../support/renderApp';

/** Leaves one swipe in the queue, because the server fails to store it. */
async function renderWithQueuedSwipe() {
  const phone = await renderDeck(3);
  phone.transport.interceptors.recordSwipes = respondWithError('unavailable');
  await pressControl('Laugh');
  await openProfile('Settings');
  return phone;
}

test('signing out first sends what is queued', async () => {
  const { user, transport } = await renderWithQueuedSwipe();
  delete transport.interceptors.recordSwipes;
  await pressControl(/^Sign out/);
  expect(user.record.swipes).toHaveLength(1);
  expect(screen.getByText('Continue with e-mail')).toBeOnTheScreen();
});

test('signing out asks first when the queue cannot be sent', async () => {
  await renderWithQueuedSwipe();
  await pressControl(/^Sign out/);
  expect(screen.getByText(/they will be lost/)).toBeOnTheScreen();
});

test("signing out anyway erases the account's session, cache and queue", async () => {
  const { device, user } = await renderWithQueuedSwipe();
  await pressControl(/^Sign out/);
  await pressSheetButton('Sign out anyway');
  expect(JSON.stringify([...device.storedValues])).not.toContain(user.id);
});

test('cancelling the confirmation keeps the account', async () => {
  const { user } = await renderNewUser();
  await openProfile('Settings', 'Delete my account');
  await pressSheetButton('Cancel');
  expect(user.record.user.status).toBe('active');
});

test('a deletion that fails says so and keeps the session', async () => {
  const { device, setOnline } = await renderNewUser();
  await openProfile('Settings', 'Delete my account');
  await setOnline(false);
  await pressSheetButton('Delete for good');
  expect(screen.getByText(/^Can't reach Kikir/)).toBeOnTheScreen();
  expect(await device.tokenStore.read()).not.toBeNull();
});

test('the private switch returns to off when the change fails', async () => {
  const { setOnline } = await renderNewUser();
  await openProfile('Settings');
  await setOnline(false);
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await advanceTime();
  expect(screen.getByText(/^Can't reach Kikir/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test("the contact row writes to the server's contact address", async () => {
  await renderNewUser();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openProfile('Settings', /Contact us/);
  expect(openUrl).toHaveBeenCalledWith('mailto:support@kikir.example');
});

test('Moderation is not offered to a user who is not staff', async () => {
  await renderNewUser();
  await openProfile('Settings');
  expect(screen.queryByText('Moderation')).toBeNull();
});
