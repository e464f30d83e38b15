import type { Message } from '@kikir/common';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { formatDay, formatTime, isSameDay } from '../../i18n/formatDates';
import { SPACING } from '../../theme';
import { AppText, Tag } from '../ui';
import { PopIn } from './PopIn';

interface LaughBadgeProps {
  /** A meme that the user sent. */
  message: Message;
}

/** The time of sending, replaced at the same height by the recipient's laugh. A laugh that arrives while it is mounted pops in. */
export function LaughBadge({ message }: LaughBadgeProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [initialLaughedAt] = useState(message.laughedAt);
  const isNewLaugh = initialLaughedAt === null && message.laughedAt !== null;
  const sentAt = new Date(message.createdAt);

  useEffect(() => {
    if (isNewLaugh) {
      AccessibilityInfo.announceForAccessibility(t('chat.preview.laugh'));
    }
  }, [isNewLaugh, t]);

  if (message.laughedAt === null) {
    return (
      <AppText variant="secondary" color="quietInk" style={styles.sentTime}>
        {formatTime(i18n, sentAt)}
      </AppText>
    );
  }
  const laughedAt = new Date(message.laughedAt);
  const timeOfDay = formatTime(i18n, laughedAt);
  const time = isSameDay(laughedAt, sentAt)
    ? timeOfDay
    : `${formatDay(i18n, laughedAt, new Date(), 'short')} ${timeOfDay}`;
  return (
    <PopIn isEnabled={isNewLaugh}>
      <Tag tone="laugh" label={t('laughs.badge', { time })} />
    </PopIn>
  );
}

const styles = StyleSheet.create({
  sentTime: { padding: SPACING.tinyGap },
});
