import { randomUUID } from 'node:crypto';
import type { Card, Message } from '@kikir/common';
import type { ApiClient } from '../apiClient';

export interface SampleUser extends ApiClient {
  id: string;
}

const STREAK_DAY_COUNT = 4;
/** One less than the second level needs, so that the next laugh is a level-up. */
const SEEDED_LAUGH_COUNT = 9;

function getPastTimestamp(daysAgo: number): string {
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  return date.toISOString();
}

/** Spreads the swipes over the days before today. Every `mehInterval`th card is a meh. */
async function swipeCards(
  user: SampleUser,
  cards: Card[],
  mehInterval: number,
): Promise<void> {
  await user.call('recordSwipes', {
    swipes: cards.map((card, index) => ({
      id: randomUUID(),
      memeId: card.id,
      verdict: index % mehInterval === 0 ? 'meh' : 'laugh',
      isExploration: card.isExploration,
      at: getPastTimestamp(1 + (index % STREAK_DAY_COUNT)),
    })),
  });
}

function sendMeme(
  sender: SampleUser,
  recipient: SampleUser,
  card: Card,
): Promise<Message> {
  return sender.call('sendMessage', {
    id: randomUUID(),
    recipientId: recipient.id,
    kind: 'meme',
    memeId: card.id,
  });
}

function sendText(
  sender: SampleUser,
  recipient: SampleUser,
  text: string,
): Promise<Message> {
  return sender.call('sendMessage', {
    id: randomUUID(),
    recipientId: recipient.id,
    kind: 'text',
    text,
  });
}

/** Gives two users a friendship, streaks, enough common swipes to be soulmates, and a thread. */
export async function createSharedHistory(
  ada: SampleUser,
  deniz: SampleUser,
): Promise<void> {
  await ada.call('followUser', { userId: deniz.id });
  await deniz.call('followUser', { userId: ada.id });

  const { cards } = await ada.call('getDeck', { limit: 12 });
  await swipeCards(ada, cards, 3);
  await swipeCards(deniz, cards, 6);

  await sendText(ada, deniz, 'incoming, brace yourself');
  for (const card of cards.slice(0, SEEDED_LAUGH_COUNT)) {
    const message = await sendMeme(ada, deniz, card);
    await deniz.call('laughAtMessage', { messageId: message.id });
  }
  const { laughs } = await ada.call('getUnseenLaughs');
  await ada.call('markLaughsSeen', { sequence: laughs[0]?.sequence ?? 0 });

  const reply = await sendText(deniz, ada, 'ok you win. my turn');
  await deniz.call('markThreadRead', {
    threadId: reply.threadId,
    messageId: reply.id,
  });
  for (const card of cards.slice(-1)) {
    await sendMeme(deniz, ada, card);
  }
}
