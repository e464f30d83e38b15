import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  addToOutbox,
  flushOutbox,
  OUTBOX_QUERY,
  type OutgoingMessage,
  removeFromOutbox,
  type UnsentMessage,
} from '../services/chat/outbox';
import { useAccount } from './services';
import { useShowError } from './toasts';

interface OutboxActions {
  /** Sends a new message, or retries a failed one. */
  submitMessage: (message: OutgoingMessage) => void;
  discardMessage: (messageId: string) => void;
}

export function useUnsentMessages(threadId: string): UnsentMessage[] {
  const { data } = useQuery(OUTBOX_QUERY);
  return useMemo(
    () => data?.filter(message => message.threadId === threadId) ?? [],
    [data, threadId],
  );
}

export function useOutboxActions(): OutboxActions {
  const account = useAccount();
  const showError = useShowError();
  const { queryClient } = account;
  return {
    submitMessage(message) {
      addToOutbox(queryClient, message);
      void flushOutbox(account, showError);
    },
    discardMessage: messageId => removeFromOutbox(queryClient, messageId),
  };
}
