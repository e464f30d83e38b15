import { randomUUID } from 'node:crypto';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createMemoryServer,
  makeFriends,
  type MemoryUser,
} from './memoryServer';
import { advanceTime, createPhone, pressControl } from './renderApp';

afterEach(() => focusManager.setFocused(undefined));

/** Creates the friends Ada and Deniz, and Ada's phone, on which the app is not yet running. */
export async function createChat(adaFields = {}) {
  const server = createMemoryServer();
  const [meme] = server.createMemes(1);
  const ada = server.createUser({ displayName: 'Ada', ...adaFields });

  async function addFriend(displayName: string, fields = {}) {
    const friend = server.createUser({ displayName, ...fields });
    await makeFriends(ada, friend);
    return friend;
  }

  const sendMeme = (sender: MemoryUser, recipient: MemoryUser) =>
    callAs(sender, 'sendMessage', {
      id: randomUUID(),
      recipientId: recipient.id,
      kind: 'meme',
      memeId: meme.id,
    });

  const deniz = await addFriend('Deniz');
  const phone = await createPhone(server, ada);
  return { server, meme, ada, deniz, addFriend, sendMeme, ...phone };
}

/** Opens Ada's thread with Deniz, which holds one meme from Deniz. */
export async function renderThread() {
  const chat = await createChat();
  const message = await chat.sendMeme(chat.deniz, chat.ada);
  await chat.launchApp();
  await openThread();
  return { ...chat, message };
}

/** Calls a route from another device, and lets the app handle the events. */
async function callAs(user: MemoryUser, name, input) {
  const output = await act(() => user.call(name, input));
  await advanceTime();
  return output;
}

export function sendText(
  sender: MemoryUser,
  recipient: MemoryUser,
  text: string,
) {
  return callAs(sender, 'sendMessage', {
    id: randomUUID(),
    recipientId: recipient.id,
    kind: 'text',
    text,
  });
}

export function laughAt(recipient: MemoryUser, message: { id: string }) {
  return callAs(recipient, 'laughAtMessage', { messageId: message.id });
}

export async function setForeground(isForeground: boolean) {
  act(() => focusManager.setFocused(isForeground));
  await advanceTime();
}

export async function openThread(peerName = 'Deniz') {
  await pressControl(/^Mailbox/, 'tab');
  await pressControl(new RegExp(`^${peerName},`));
}

export function getComposer() {
  return screen.getByLabelText('Message');
}

export async function submitText(text: string) {
  fireEvent.changeText(getComposer(), text);
  await pressControl('Send message');
}
