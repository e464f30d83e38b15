import type { Thread } from '@kikir/common';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenThread, useUnreadCount } from '../../hooks/mailbox';
import { useUnsentMessages } from '../../hooks/outbox';
import { describePreview, getPeerName } from '../../i18n/describeThread';
import { formatAge } from '../../i18n/formatDates';
import { SPACING } from '../../theme';
import { AppText, Badge, Surface } from '../ui';
import { PeerAvatar } from './PeerAvatar';
import { PeerName } from './PeerName';

interface ThreadRowProps {
  thread: Thread;
  now: Date;
}

function ThreadRowView({ thread, now }: ThreadRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const openThread = useOpenThread();
  const unreadCount = useUnreadCount(thread);
  const hasUnread = unreadCount > 0;
  const hasFailedSend = useUnsentMessages(thread.id).some(
    ({ status }) => status === 'failed',
  );
  const preview = describePreview(t, thread.preview, thread.isCurator);
  const age = formatAge(i18n, new Date(thread.preview.at), now);
  const labelParts = [
    getPeerName(t, thread),
    thread.isCurator && t('chat.officialAccount'),
    hasUnread && t('chat.mailbox.unread', { unreadCount }),
    hasFailedSend && t('chat.mailbox.failedSend'),
    preview,
    age,
  ];

  return (
    <Surface
      testID="thread-row"
      onPress={() => openThread(thread.id)}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <PeerAvatar thread={thread} size={48} />
      <View style={styles.texts}>
        <PeerName thread={thread} />
        <AppText
          variant={hasUnread ? 'secondaryBold' : 'secondary'}
          color={hasUnread ? 'ink' : 'quietInk'}
          numberOfLines={1}
        >
          {preview}
        </AppText>
        {hasFailedSend && (
          <AppText variant="secondary" color="danger">
            {t('chat.mailbox.failedSend')}
          </AppText>
        )}
      </View>
      <View style={styles.status}>
        <AppText variant="secondary" color="quietInk">
          {age}
        </AppText>
        <Badge count={unreadCount} />
      </View>
    </Surface>
  );
}

/** An event re-renders only the rows that it changed or moved. */
export const ThreadRow = memo(ThreadRowView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: 2 },
  status: { alignItems: 'flex-end', gap: SPACING.tinyGap },
});
