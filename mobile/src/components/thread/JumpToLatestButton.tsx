import type { Thread } from '@kikir/common';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../hooks/mailbox';
import { appendBadgeCount } from '../../i18n/appendBadgeCount';
import { SPACING } from '../../theme';
import { IconButton } from '../ui';

interface JumpToLatestButtonProps {
  thread: Thread;
  onPress: () => void;
}

export function JumpToLatestButton({
  thread,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount(thread);
  return (
    <View style={styles.container}>
      <IconButton
        icon={ChevronDown}
        label={appendBadgeCount(t, t('chat.thread.jumpToLatest'), unreadCount)}
        badgeCount={unreadCount}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: SPACING.gap,
    right: SPACING.narrowGutter,
  },
});
