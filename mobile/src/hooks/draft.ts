import type { Message } from '@kikir/common';
import { useCallback, useState } from 'react';
import { useAccount } from './services';

/** What the user has composed in one thread, and not yet sent. */
interface Draft {
  text: string;
  replyTo: Message | null;
}

const EMPTY_DRAFT: Draft = { text: '', replyTo: null };

/** Like useState, but the query cache keeps the value after the screen or the app closes. */
export function useDraftField<Field extends keyof Draft>(
  threadId: string,
  field: Field,
): [Draft[Field], (value: Draft[Field]) => void] {
  const { queryClient } = useAccount();
  // The cache notifies asynchronously, which would move the cursor of a controlled input.
  const [value, setValue] = useState(
    () =>
      (queryClient.getQueryData<Draft>(['draft', threadId]) ?? EMPTY_DRAFT)[
        field
      ],
  );
  const storeValue = useCallback(
    (newValue: Draft[Field]) => {
      setValue(newValue);
      queryClient.setQueryData<Draft>(
        ['draft', threadId],
        (draft = EMPTY_DRAFT) => ({
          ...draft,
          [field]: newValue,
        }),
      );
    },
    [queryClient, threadId, field],
  );
  return [value, storeValue];
}
