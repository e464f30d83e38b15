import type { Message, Thread } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../hooks/services';
import { getPeerName } from '../../../i18n/describeThread';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { AppText } from '../../ui';

interface ReactionChipsProps {
  thread: Thread;
  message: Message;
  /** True when a reaction bar already displays the user's reaction. */
  isOwnReactionHidden: boolean;
}

/** The reactions to a message, overlapping its bottom edge. */
export function ReactionChips({
  thread,
  message,
  isOwnReactionHidden,
}: ReactionChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useAccount();
  const name = getPeerName(t, thread);
  const reactions = Object.entries(message.reactions).filter(
    ([authorId]) => !(isOwnReactionHidden && authorId === userId),
  );

  return reactions.length === 0 ? null : (
    <View style={styles.chips}>
      {reactions.map(([authorId, emoji]) => (
        <AppText
          key={authorId}
          role="img"
          aria-label={
            authorId === userId
              ? t('chat.reaction.byUser', { emoji })
              : t('chat.reaction.byPeer', { emoji, name })
          }
        >
          {emoji}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chips: {
    flexDirection: 'row',
    gap: SPACING.tinyGap,
    marginTop: -SPACING.gap,
    marginHorizontal: SPACING.smallGap,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}));
