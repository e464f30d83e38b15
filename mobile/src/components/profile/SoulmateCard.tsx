import type { User } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Avatar, Icon, Surface, Tag } from '../ui';

interface SoulmateCardProps {
  soulmate: User['soulmate'];
}

export function SoulmateCard({ soulmate }: SoulmateCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!soulmate) {
    return (
      <Surface style={styles.card}>
        <Icon icon={Heart} color="accent" />
        <AppText color="quietInk" style={styles.hint}>
          {t('profile.noSoulmate')}
        </AppText>
      </Surface>
    );
  }
  const percent = Math.round(soulmate.score * 100);
  return (
    <Surface
      onPress={() =>
        navigation.navigate('UserProfile', { userId: soulmate.id })
      }
      style={styles.card}
    >
      <Avatar user={soulmate} />
      <View style={styles.details}>
        <View style={styles.names}>
          <AppText variant="secondary" color="quietInk">
            {t('profile.soulmate')}
          </AppText>
          <AppText variant="name" numberOfLines={1}>
            {soulmate.displayName}
          </AppText>
        </View>
        <Tag label={t('profile.soulmateScore', { percent })} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  hint: { flex: 1 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tinyGap,
  },
  names: { flexShrink: 1 },
});
