import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Conversation } from '../components/thread/Conversation';
import { ThreadHeader } from '../components/thread/ThreadHeader';
import { EmptyState, Header, QueryFallback, Screen } from '../components/ui';
import { useMessages, useThread } from '../hooks/thread';
import type { ScreenProps } from '../navigation/types';
import { hasErrorCode } from '../services/requestError';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const isGone = hasErrorCode(threadQuery.error, 'not_found');

  if (isGone || !threadQuery.data) {
    return (
      <Screen>
        <Header hasBackButton />
        {isGone ? (
          <EmptyState icon={MessageCircleOff} message={t('chat.thread.gone')} />
        ) : (
          <QueryFallback query={threadQuery} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <ThreadHeader thread={threadQuery.data} />
      <Conversation
        key={threadId}
        thread={threadQuery.data}
        messagesQuery={messagesQuery}
      />
    </Screen>
  );
}
