import { randomUUID } from 'node:crypto';
import { insertMessage } from '@kikir/server/services/messages/delivery';
import { createImage } from '@kikir/server/test/sources/support/images';
import { uploadImage } from '@kikir/server/test/sources/support/uploads';
import { sendMeme, sendText } from '@kikir/server/test/support/messages';
import { sendReport, toTarget } from '@kikir/server/test/support/reports';
import { swipeMemes } from '@kikir/server/test/support/swipes';
import { makeFriends } from '@kikir/server/test/support/users';

async function sendCuratorPick({ database }, recipient, meme) {
  const curator = await database.queryRequiredRow(
    `SELECT id FROM users WHERE role = 'curator'`,
  );
  await insertMessage(database, {
    id: randomUUID(),
    senderId: curator.id,
    recipientId: recipient.id,
    kind: 'meme',
    memeId: meme.id,
  });
}

/** Creates a staff user who has content on every screen and is one laugh from the next level. */
export async function createTourScenario(server, createMember) {
  const user = await createMember({
    display_name: 'Ada',
    role: 'staff',
    is_private: true,
    laughs_caused: 9,
  });
  const friend = await createMember({ display_name: 'Deniz' });
  const requester = await createMember({ display_name: 'Ece' });
  const blockedUser = await createMember({ display_name: 'Bora' });
  await makeFriends(server, user, friend);
  await requester.call('followUser', { userId: user.id });
  await user.call('blockUser', { userId: blockedUser.id });

  const { cards } = await user.call('getDeck', { limit: 3 });
  await swipeMemes(user, cards);
  await user.call('createMute', { memeId: cards[0].id, kind: 'creator' });
  await sendCuratorPick(server, user, cards[1]);
  const sentMeme = await sendMeme(user, friend, cards[1]);
  await sendMeme(friend, user, cards[2]);
  const receivedText = await sendText(friend, user, { replyToId: sentMeme.id });
  await sendReport(user, toTarget('message', receivedText));

  const image = await createImage();
  const rejectedUpload = await uploadImage(server, user, image);
  await user.call('rejectMeme', { memeId: rejectedUpload.id, reason: 'spam' });
  await uploadImage(server, user, image);

  return { user, friend, requester, sentMeme, receivedText };
}
