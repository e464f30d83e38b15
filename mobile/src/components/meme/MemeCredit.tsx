import type { Meme } from '@kikir/common';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/links';
import { MIN_TARGET_SIZE, SPACING, TEXT_STYLES } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

interface MemeCreditProps {
  meme: Meme;
}

const HIT_SLOP = (MIN_TARGET_SIZE - TEXT_STYLES.secondary.lineHeight) / 2;

/** The creator and community, as a link when the meme has an original post. */
export function MemeCredit({ meme }: MemeCreditProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { creatorName, communityName, postUrl } = meme;
  const credit = (
    <AppText
      variant="secondary"
      color="quietInk"
      numberOfLines={2}
      style={styles.text}
    >
      {t('meme.credit', { creatorName, communityName })}
    </AppText>
  );
  if (postUrl === null) {
    return credit;
  }
  return (
    <Touchable
      role="link"
      accessibilityHint={t('meme.openPostHint')}
      hitSlop={HIT_SLOP}
      onPress={() => openUrl(postUrl)}
      style={styles.link}
    >
      {credit}
      <Icon icon={ExternalLink} color="quietInk" size={13} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.tinyGap,
  },
  text: { flexShrink: 1 },
});
