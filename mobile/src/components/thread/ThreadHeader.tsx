import type { Thread } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { PeerAvatar } from '../mailbox/PeerAvatar';
import { PeerName } from '../mailbox/PeerName';
import { AppText, Header, Touchable } from '../ui';

interface ThreadHeaderProps {
  thread: Thread;
}

export function ThreadHeader({ thread }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { peer, isCurator } = thread;
  const peerLabel = (
    <>
      <PeerAvatar thread={thread} size={40} />
      <View style={styles.names}>
        <PeerName thread={thread} />
        {peer && (
          <AppText variant="secondary" color="quietInk" numberOfLines={1}>
            @{peer.handle}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.container}>
      <Header hasBackButton>
        {peer && !isCurator ? (
          <Touchable
            accessibilityHint={t('chat.thread.openProfile')}
            onPress={() =>
              navigation.navigate('UserProfile', { userId: peer.id })
            }
            style={styles.peer}
          >
            {peerLabel}
          </Touchable>
        ) : (
          <View style={styles.peer}>{peerLabel}</View>
        )}
      </Header>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { borderBottomWidth: 1, borderColor: colors.line },
  peer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: MIN_TARGET_SIZE,
  },
  names: { flex: 1 },
}));
