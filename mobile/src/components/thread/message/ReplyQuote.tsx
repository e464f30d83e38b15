import type { MessageContent, Thread } from '@kikir/common';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useAccount } from '../../../hooks/services';
import { getPeerName } from '../../../i18n/describeThread';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { MemeImage } from '../../meme/MemeImage';
import { AppText } from '../../ui';

interface ReplyQuoteProps {
  thread: Thread;
  /** Null when the parent was removed. */
  parent: MessageContent | null;
  style?: StyleProp<ViewStyle>;
}

function describeParent(t: TFunction, parent: MessageContent | null): string {
  if (parent === null) {
    return t('chat.message.parentRemoved');
  }
  if (parent.meme) {
    return parent.meme.caption || t('chat.message.meme');
  }
  return parent.text ?? t('chat.message.memeRemoved');
}

export function ReplyQuote({
  thread,
  parent,
  style,
}: ReplyQuoteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useAccount();
  return (
    <View style={[styles.quote, style]}>
      <View style={styles.texts}>
        {parent && (
          <AppText variant="label" color="accent" numberOfLines={1}>
            {parent.senderId === userId
              ? t('chat.message.you')
              : getPeerName(t, thread)}
          </AppText>
        )}
        <AppText variant="secondary" color="quietInk" numberOfLines={2}>
          {describeParent(t, parent)}
        </AppText>
      </View>
      {parent?.meme && (
        <MemeImage meme={parent.meme} style={styles.thumbnail} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.smallGap,
    padding: SPACING.smallGap,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.sunken,
  },
  texts: {
    flexShrink: 1,
    paddingLeft: SPACING.smallGap,
    borderLeftWidth: 3,
    borderColor: colors.accent,
  },
  thumbnail: { width: 36, height: 36 },
}));
