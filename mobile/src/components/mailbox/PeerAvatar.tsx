import type { Thread } from '@kikir/common';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';
import { AppText, Avatar, Icon } from '../ui';

interface PeerAvatarProps {
  thread: Thread;
  size: number;
}

export function PeerAvatar({ thread, size }: PeerAvatarProps): ReactElement {
  const styles = useStyles();
  const circleStyle = [styles.circle, { width: size, height: size }];
  if (thread.isCurator) {
    return (
      <View aria-hidden style={[circleStyle, styles.curator]}>
        <AppText variant="name" color="page" allowFontScaling={false}>
          k
        </AppText>
      </View>
    );
  }
  return thread.peer ? (
    <Avatar user={thread.peer} size={size} />
  ) : (
    <View style={[circleStyle, styles.deleted]}>
      <Icon icon={UserRound} color="quietInk" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  curator: { backgroundColor: colors.ink },
  deleted: { backgroundColor: colors.line },
}));
