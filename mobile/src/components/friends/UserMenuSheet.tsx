import type { UserSummary } from '@kikir/common';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockUser } from '../../hooks/blocks';
import { useReport } from '../../hooks/reports';
import { MenuSheet } from '../ui';

interface UserMenuSheetProps {
  user: UserSummary;
  onClose: () => void;
}

export function UserMenuSheet({
  user,
  onClose,
}: UserMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const sendReport = useReport();
  const blockUser = useBlockUser();
  return (
    <MenuSheet
      title={user.displayName}
      onClose={onClose}
      options={[
        {
          icon: Flag,
          label: t('reports.report'),
          onPress: () => sendReport({ targetType: 'user', targetId: user.id }),
        },
        {
          icon: Ban,
          label: t('blocks.block'),
          isDestructive: true,
          onPress: () => blockUser.mutate(user),
        },
      ]}
    />
  );
}
