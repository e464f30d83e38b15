import type { ReportedItem } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText, Surface, Tag, UserLabel } from '../ui';
import { ReportActions } from './ReportActions';
import { ReviewedMeme } from './ReviewedMeme';

interface ReportCardProps {
  item: ReportedItem;
}

export function ReportCard({ item }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { targetType, reportCount, reasons, user, meme, text } = item;
  return (
    <Surface style={styles.card}>
      <AppText role="heading" variant="name">
        {t(`moderation.targetTypes.${targetType}`)} ·{' '}
        {t('moderation.reportCount', { count: reportCount })}
      </AppText>
      <View style={styles.tags}>
        {reasons.map(reason => (
          <Tag
            key={reason}
            label={t(`reports.reasons.${reason}`)}
            tone="neutral"
          />
        ))}
        {meme?.status === 'hidden' && (
          <Tag label={t('upload.statuses.hidden')} tone="danger" />
        )}
      </View>
      {user && <UserLabel user={user} avatarSize={40} />}
      {text !== null && (
        <View style={styles.message}>
          <AppText>{text}</AppText>
        </View>
      )}
      {meme && <ReviewedMeme meme={meme} />}
      <ReportActions item={item} />
    </Surface>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.gap },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tinyGap },
  message: {
    padding: SPACING.gap,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.sunken,
  },
}));
