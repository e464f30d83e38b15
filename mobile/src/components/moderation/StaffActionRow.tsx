import type { StaffAction } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStaffCommand } from '../../hooks/moderation';
import { formatDayAndTime } from '../../i18n/formatDates';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { MemeImage } from '../meme/MemeImage';
import { AppText, Avatar, Button, Surface } from '../ui';

interface StaffActionRowProps {
  action: StaffAction;
}

const THUMBNAIL_SIZE = 56;

export function StaffActionRow({ action }: StaffActionRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const unhideMeme = useStaffCommand('unhideMeme');
  const unsuspendUser = useStaffCommand('unsuspendUser');
  const { kind, meme, user, staffHandle, canUndo, createdAt } = action;
  const title = t(`moderation.actions.${kind}`);

  function undoAction(): void {
    if (kind === 'hide' && meme) {
      unhideMeme.mutate({ memeId: meme.id });
    } else if (kind === 'suspend' && user) {
      unsuspendUser.mutate({ userId: user.id });
    }
  }

  return (
    <Surface style={styles.card}>
      <View style={styles.row}>
        {meme && <MemeImage meme={meme} style={styles.thumbnail} />}
        {!meme && user && <Avatar user={user} size={THUMBNAIL_SIZE} />}
        <View accessible style={styles.texts}>
          <AppText variant="bodyBold">{title}</AppText>
          {user && <AppText variant="secondary">@{user.handle}</AppText>}
          <AppText variant="secondary" color="quietInk">
            {staffHandle === null
              ? t('moderation.deletedActor')
              : t('moderation.actor', { staffHandle })}
          </AppText>
          <AppText variant="secondary" color="quietInk">
            {formatDayAndTime(i18n, new Date(createdAt))}
          </AppText>
        </View>
      </View>
      {canUndo && (
        <Button
          label={t('general.undo')}
          accessibilityLabel={`${t('general.undo')}: ${title}`}
          variant="tinted"
          size="small"
          isLoading={unhideMeme.isPending || unsuspendUser.isPending}
          onPress={undoAction}
        />
      )}
    </Surface>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
