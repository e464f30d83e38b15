import { randomUUID } from 'node:crypto';
import { encodeRequest, type RouteName, ROUTES } from '@kikir/common';
import sharp from 'sharp';
import { createMeme, createUpload } from './memes';
import { createThread, sendText } from './messages';
import { buildSwipe, swipeMemes } from './swipes';
import type { TestServer } from './testServer';

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
export const PRIVATE_TEXT = 'For members of this thread only';

const uploadImage = await sharp({
  create: { width: 200, height: 200, channels: 3, background: 'teal' },
})
  .png()
  .toBuffer();

/** Creates a user with a thread, a swipe, a mute and a pending upload, and a valid input for each route that refers to them. */
export async function createRouteScenario(server: TestServer) {
  const {
    sender: owner,
    recipient: friend,
    meme,
    messageId,
    threadId,
  } = await createThread(server);
  await sendText(owner, friend, { text: PRIVATE_TEXT });
  const [swipe] = await swipeMemes(owner, [meme]);
  const mute = await owner.call('createMute', {
    memeId: meme.id,
    kind: 'creator',
  });
  const upload = await createUpload(server, owner, {
    is_approved: false,
    caption: PRIVATE_TEXT,
  });

  const userId = owner.id;
  const page = { cursor: '999999' };
  const reportTarget = { targetType: 'message', targetId: messageId };
  const inputs: Record<RouteName, object> = {
    getHealth: {},
    getServerInfo: {},
    requestSignInCode: { email: owner.email, language: 'en' },
    signIn: {
      provider: 'email',
      email: owner.email,
      token: '000000',
      timezone: 'UTC',
      attemptId: 'first',
    },
    signOut: {},
    setHandle: { handle: owner.handle, displayName: 'Name' },
    getMe: {},
    updateMe: {
      displayName: 'Name',
      language: 'tr',
      isPrivate: true,
      timezone: 'UTC',
      pushToken: 'token',
    },
    setCategories: { categories: ['science'] },
    deleteMe: {},
    getDeck: { limit: 50, holding: meme.id },
    recordSwipes: {
      swipes: [
        buildSwipe(await createMeme(server), 'laugh', { timezone: 'UTC' }),
      ],
    },
    undoSwipe: { swipeId: swipe.id },
    getHumour: {},
    uploadMeme: { caption: 'Caption', category: 'science' },
    listUploads: page,
    searchUsers: { q: owner.handle, cursor: 'aaa' },
    getUser: { userId },
    listFriends: { kind: 'mutuals', ...page },
    followUser: { userId },
    unfollowUser: { userId },
    acceptFollowRequest: { userId },
    declineFollowRequest: { userId },
    listThreads: page,
    getThread: { threadId },
    markThreadRead: { threadId, messageId },
    listMessages: { threadId, ...page },
    sendMessage: {
      id: randomUUID(),
      recipientId: userId,
      kind: 'text',
      text: 'Hello',
      replyToId: null,
    },
    setReaction: { messageId, emoji: '🔥' },
    laughAtMessage: { messageId },
    listSavedLaughs: page,
    getUnseenLaughs: {},
    markLaughsSeen: { sequence: 999_999 },
    blockUser: { userId },
    unblockUser: { userId },
    listBlocks: page,
    createMute: { memeId: upload.id, kind: 'creator' },
    deleteMute: { muteId: mute.id },
    listMutes: page,
    createReport: { ...reportTarget, reason: 'spam' },
    withdrawReport: reportTarget,
    listReportedItems: page,
    listPendingUploads: page,
    listStaffActions: page,
    dismissReports: reportTarget,
    approveMeme: { memeId: upload.id },
    rejectMeme: { memeId: upload.id, reason: 'spam' },
    hideMeme: { memeId: meme.id },
    unhideMeme: { memeId: meme.id },
    suspendUser: { userId },
    unsuspendUser: { userId },
  };
  return { owner, friend, threadId, inputs };
}

function encodeBody(name: RouteName, body?: object) {
  if (name !== 'uploadMeme') {
    return JSON.stringify(body);
  }
  const form = new FormData();
  Object.entries(body).forEach(([field, value]) => form.set(field, value));
  form.set('image', new Blob([uploadImage]));
  return form;
}

/** Sends `input` without validating it, and returns the status and text of any response. */
export async function sendRawRequest(
  { url }: { url: string },
  name: RouteName,
  input: object,
  token?: string,
  rawBody?: string,
) {
  const { method, path, query, body } = encodeRequest(ROUTES[name], input);
  const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
    method: method.toUpperCase(),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: rawBody ?? encodeBody(name, body),
  });
  return { status: response.status, text: await response.text() };
}
