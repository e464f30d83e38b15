import type { PublicProfile } from '@kikir/common';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBlockUser } from '../../hooks/blocks';
import { useReport } from '../../hooks/reports';
import { SPACING } from '../../theme';
import { AppText, ButtonRow, Surface } from '../ui';
import { FollowButton } from './FollowButton';
import { RequestButtons } from './RequestButtons';

interface UserActionsProps {
  user: PublicProfile;
  onBlocked: () => void;
}

export function UserActions({
  user,
  onBlocked,
}: UserActionsProps): ReactElement {
  const { t } = useTranslation();
  const sendReport = useReport();
  const blockUser = useBlockUser();
  return (
    <>
      {user.followerState === 'requested' && (
        <Surface style={styles.request}>
          <AppText>
            {t('friends.requestReceived', { displayName: user.displayName })}
          </AppText>
          <RequestButtons user={user} />
        </Surface>
      )}
      <FollowButton user={user} size="large" />
      <ButtonRow
        buttons={[
          {
            label: t('reports.report'),
            icon: Flag,
            variant: 'secondary',
            onPress: () =>
              sendReport({ targetType: 'user', targetId: user.id }),
          },
          {
            label: t('blocks.block'),
            icon: Ban,
            variant: 'secondary',
            isLoading: blockUser.isPending,
            onPress: () => blockUser.mutate(user, { onSuccess: onBlocked }),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  request: { gap: SPACING.gap },
});
