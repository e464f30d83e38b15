import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendsButton } from '../components/friends/FriendsButton';
import { ThreadRow } from '../components/mailbox/ThreadRow';
import { EmptyState, Header, PagedList, Screen } from '../components/ui';
import { useNow } from '../hooks/clock';
import { useThreads } from '../hooks/mailbox';
import { useRequestNotificationPermission } from '../hooks/notifications';

export function MailboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadsQuery = useThreads();
  const now = useNow();
  const requestNotificationPermission = useRequestNotificationPermission();
  useEffect(requestNotificationPermission, [requestNotificationPermission]);

  return (
    <Screen>
      <Header title={t('general.tabs.mailbox')}>
        <FriendsButton icon={UserRoundPlus} />
      </Header>
      <PagedList
        query={threadsQuery}
        getKey={thread => thread.id}
        renderItem={thread => <ThreadRow thread={thread} now={now} />}
        emptyState={
          <EmptyState
            icon={Inbox}
            message={t('chat.mailbox.empty')}
            action={{
              label: t('chat.findFriends'),
              onPress: () => navigation.navigate('Friends'),
            }}
          />
        }
      />
    </Screen>
  );
}
