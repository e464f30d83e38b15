import type { Thread } from '@kikir/common';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/services';
import { SPACING } from '../../theme';
import { Badge, IconButton } from '../ui';

interface JumpToLatestButtonProps {
  thread: Thread;
  onPress: () => void;
}

export function JumpToLatestButton({
  thread,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  return (
    <View style={styles.container}>
      <IconButton
        icon={ChevronDown}
        label={t('chat.thread.jumpToLatest')}
        onPress={onPress}
      />
      <Badge count={thread.unread[userId] ?? 0} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: SPACING.gap, alignSelf: 'center' },
  badge: { position: 'absolute', top: -4, right: -4 },
});
