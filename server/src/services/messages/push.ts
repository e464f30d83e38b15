import type { Language } from '@kikir/common';
import type { ServerContext } from '../../context';
import type { PushNotification } from '../../dependencies';

/** The `users` columns that address a push notification. */
export interface PushTarget {
  push_token: string | null;
  language: Language;
}

export const PUSH_BODIES: Record<
  'meme' | 'pick' | 'laugh',
  Record<Language, string>
> = {
  meme: { en: 'Sent you a meme', tr: 'Sana bir caps gönderdi' },
  pick: { en: 'Picked one for you', tr: 'Senin için bir tane seçti' },
  laugh: { en: '😂 Laughed at your meme', tr: "😂 Gönderdiğin caps'e güldü" },
};

/** Never rejects, so a request need not wait for the push vendor. */
export async function sendPush(
  { pushSender, logger }: ServerContext,
  pushToken: string | null,
  notification: PushNotification,
): Promise<void> {
  if (!pushSender || !pushToken) {
    return;
  }
  try {
    await pushSender.send(pushToken, notification);
  } catch (err) {
    logger.warn({ err }, 'push notification failed');
  }
}
