import type { UserSummary } from '@kikir/common';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUsers, useUnblockUser } from '../../hooks/blocks';
import { EmptyState, PagedList, UserLabel } from '../ui';
import { RestrictionRow } from './RestrictionRow';

function BlockedUserRow({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  return (
    <RestrictionRow
      action={{
        label: t('blocks.unblock'),
        accessibilityLabel: `${t('blocks.unblock')}: ${user.displayName}`,
        disabled: unblockUser.isPending,
        onPress: () => unblockUser.mutate({ userId: user.id }),
      }}
    >
      <UserLabel user={user} />
    </RestrictionRow>
  );
}

export function BlockedUserList(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <PagedList
      query={query}
      getKey={user => user.id}
      renderItem={user => <BlockedUserRow key={user.id} user={user} />}
      emptyState={<EmptyState icon={Ban} message={t('blocks.noBlocks')} />}
    />
  );
}
