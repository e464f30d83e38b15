import { type PendingUpload, REJECTION_REASONS } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStaffCommand } from '../../hooks/moderation';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText, ButtonRow, MenuSheet, Surface, Tag } from '../ui';
import { ReviewedMeme } from './ReviewedMeme';

interface PendingUploadCardProps {
  upload: PendingUpload;
}

export function PendingUploadCard({
  upload,
}: PendingUploadCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const approveMeme = useStaffCommand('approveMeme');
  const rejectMeme = useStaffCommand('rejectMeme');
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  return (
    <>
      <Surface style={styles.card}>
        <Tag
          label={t(`categories.${upload.category}`)}
          style={styles.category}
        />
        <ReviewedMeme meme={upload} />
        {upload.duplicateOf && (
          <View style={styles.repostMatch}>
            <AppText variant="secondaryBold" color="danger">
              {t('moderation.repostMatch')}
            </AppText>
            <ReviewedMeme meme={upload.duplicateOf} />
          </View>
        )}
        <ButtonRow
          buttons={[
            {
              label: t('moderation.approve'),
              isLoading: approveMeme.isPending,
              onPress: () => approveMeme.mutate({ memeId: upload.id }),
            },
            {
              label: t('moderation.reject'),
              variant: 'danger',
              isLoading: rejectMeme.isPending,
              onPress: () => setIsChoosingReason(true),
            },
          ]}
        />
      </Surface>
      {isChoosingReason && (
        <MenuSheet
          title={t('moderation.rejectTitle')}
          options={REJECTION_REASONS.map(reason => ({
            label: t(`reports.reasons.${reason}`),
            onPress: () => rejectMeme.mutate({ memeId: upload.id, reason }),
          }))}
          onClose={() => setIsChoosingReason(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.gap },
  category: { alignSelf: 'flex-start' },
  repostMatch: {
    gap: SPACING.smallGap,
    padding: SPACING.gap,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: RADII.control,
  },
}));
