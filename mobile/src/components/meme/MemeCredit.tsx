import type { Meme } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/links';
import { MIN_TARGET_SIZE, TEXT_STYLES } from '../../theme';
import { AppText, Touchable } from '../ui';

interface MemeCreditProps {
  meme: Meme;
}

const HIT_SLOP = (MIN_TARGET_SIZE - TEXT_STYLES.secondary.lineHeight) / 2;
/** An arrow that wraps with the last word. U+FE0E keeps it from rendering as an emoji. */
const LINK_SUFFIX = '\u00a0↗\ufe0e';

/** The creator and community, as a link when the meme has an original post. */
export function MemeCredit({ meme }: MemeCreditProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { creatorName, communityName, postUrl } = meme;
  const credit = t('meme.credit', { creatorName, communityName });
  const label = (
    <AppText variant="secondary" color="quietInk" numberOfLines={2}>
      {credit}
      {postUrl !== null && LINK_SUFFIX}
    </AppText>
  );
  if (postUrl === null) {
    return label;
  }
  return (
    <Touchable
      role="link"
      aria-label={credit}
      accessibilityHint={t('meme.openPostHint')}
      hitSlop={HIT_SLOP}
      onPress={() => openUrl(postUrl)}
      style={styles.link}
    >
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
});
