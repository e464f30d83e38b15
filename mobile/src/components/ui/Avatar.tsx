import type { UserSummary } from '@kikir/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/language';
import { AVATAR_COLORS, RADII } from '../../theme';
import { AppText } from './AppText';

interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  size?: number;
}

function selectBackground(userId: string): string | undefined {
  const { backgrounds } = AVATAR_COLORS;
  return backgrounds[parseInt(userId.slice(0, 4), 16) % backgrounds.length];
}

/** Returns the first letters of the first two words, or the first two letters of a single word. */
function getInitials(displayName: string): string {
  const [firstWord = [], secondWord] = displayName
    .split(' ')
    .map(word => Array.from(word));
  return (
    secondWord ? [firstWord[0], secondWord[0]] : firstWord.slice(0, 2)
  ).join('');
}

export function Avatar({ user, size = 48 }: AvatarProps): ReactElement {
  const language = useLanguage();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: selectBackground(user.id),
        },
      ]}
    >
      <AppText
        variant="name"
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size / 3, lineHeight: size / 2 }]}
      >
        {getInitials(user.displayName).toLocaleUpperCase(language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  initials: { color: AVATAR_COLORS.ink },
});
