import { fireEvent, screen } from '@testing-library/react-native';
import { filterFriends } from '../../src/services/chat/friendSearch';
import { createChat } from '../support/chat';
import { failRequest } from '../support/memoryServer/transport';
import { pressControl, pressSheetButton } from '../support/renderApp';

test.each(['ışıl', 'IŞIL', 'işil', 'İSİL', ' @Isil_K '])(
  'the search "%s" finds Işıl',
  searchText => {
    const friends = [
      { id: '1', handle: 'isil_k', displayName: 'Işıl' },
      { id: '2', handle: 'deniz', displayName: 'Deniz' },
    ];
    expect(filterFriends(friends, searchText)).toEqual([friends[0]]);
  },
);

test('the sheet lists friends before its own request is answered', async () => {
  const { transport, launchApp } = await createChat();
  await launchApp();
  transport.holdResponses('listFriends');
  await pressSheetButton('Send');
  expect(screen.getByText('Deniz')).toBeOnTheScreen();
});

test('a search finds a friend on a later page', async () => {
  const { server, addFriend, launchApp } = await createChat();
  await addFriend('Sam');
  await addFriend('Zeynep');
  const { listFriends } = server.handlers;
  server.handlers.listFriends = (input, caller, records) => {
    const friends = listFriends(input, caller, records).items.sort(
      (first, second) => first.displayName.localeCompare(second.displayName),
    );
    const index = Number(input.cursor ?? 0);
    const next = index + 1 < friends.length ? String(index + 1) : null;
    return { items: friends.slice(index, index + 1), next };
  };
  await launchApp();
  await pressSheetButton('Send');
  fireEvent.changeText(screen.getByLabelText('Search friends'), 'zey');
  expect(screen.getByText('Zeynep')).toBeOnTheScreen();
  expect(screen.queryByText('Deniz')).toBeNull();
});

test('a double tap on a friend sends once', async () => {
  const { server, launchApp } = await createChat();
  await launchApp();
  await pressSheetButton('Send');
  await pressControl(/Deniz/);
  await pressSheetButton(/Deniz/);
  expect(server.records.messages).toHaveLength(1);
});

test('a retry after a lost response does not double the meme', async () => {
  const { server, transport, launchApp } = await createChat();
  await launchApp();
  transport.interceptors.sendMessage = respond => {
    respond();
    failRequest();
  };
  await pressSheetButton('Send');
  await pressSheetButton(/Deniz/);
  delete transport.interceptors.sendMessage;
  await pressControl('Try again');
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(server.records.messages).toHaveLength(1);
});

test('a send to a former friend shows the reason for its refusal', async () => {
  const { ada, deniz, launchApp } = await createChat();
  await launchApp();
  await pressSheetButton('Send');
  await deniz.call('unfollowUser', { userId: ada.id });
  await pressSheetButton(/Deniz/);
  expect(
    screen.getByText('You can only message friends who follow you back.'),
  ).toBeOnTheScreen();
});
