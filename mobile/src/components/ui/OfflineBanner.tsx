import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/connectivity';
import { createThemedStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} color="page" size={14} />
      <AppText variant="label" color="page">
        {t('general.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingVertical: 6,
    backgroundColor: colors.ink,
  },
}));
