import type { Thread } from '@kikir/common';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPeerName } from '../../i18n/describeThread';
import { SPACING } from '../../theme';
import { AppText, Icon } from '../ui';

interface PeerNameProps {
  thread: Thread;
}

export function PeerName({ thread }: PeerNameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="name" numberOfLines={1} style={styles.name}>
        {getPeerName(t, thread)}
      </AppText>
      {thread.isCurator && (
        <View accessible role="img" aria-label={t('chat.officialAccount')}>
          <Icon icon={BadgeCheck} color="accent" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tinyGap },
  name: { flexShrink: 1 },
});
