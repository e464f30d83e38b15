import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

interface RefetchableQuery {
  refetch: (options: RefetchOptions) => Promise<unknown>;
}

/** Refetches `query` each time its screen gains focus, and returns it. For data that changes without an event. */
export function useRefetchOnFocus<Query extends RefetchableQuery>(
  query: Query,
): Query {
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return query;
}
