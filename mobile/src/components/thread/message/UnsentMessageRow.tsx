import type { Thread } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/connectivity';
import { useOutboxActions } from '../../../hooks/outbox';
import type { UnsentMessage } from '../../../services/chat/outbox';
import { SPACING } from '../../../theme';
import { Button, ErrorText } from '../../ui';
import { MessageBody } from './MessageBody';
import { MessageLayout } from './MessageLayout';

interface UnsentMessageRowProps {
  thread: Thread;
  message: UnsentMessage;
}

export function UnsentMessageRow({
  thread,
  message,
}: UnsentMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { submitMessage, discardMessage } = useOutboxActions();
  const hasFailed = message.status === 'failed';

  return (
    <View aria-busy={!hasFailed} style={!hasFailed && styles.pending}>
      <MessageLayout thread={thread} message={message} isOwn>
        <MessageBody message={message} isOwn />
        {hasFailed && (
          <View style={styles.failure}>
            <ErrorText message={t('chat.message.notSent')} />
            <Button
              label={t('chat.message.discard')}
              variant="ghost"
              size="small"
              onPress={() => discardMessage(message.id)}
            />
            <Button
              label={t('general.retry')}
              variant="tinted"
              size="small"
              disabled={!isOnline}
              onPress={() => submitMessage(message)}
            />
          </View>
        )}
      </MessageLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  pending: { opacity: 0.6 },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.tinyGap,
  },
});
