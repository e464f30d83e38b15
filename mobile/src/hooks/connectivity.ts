import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device/types';

function subscribeToConnectivity(listener: () => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () =>
    onlineManager.isOnline(),
  );
}
