import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device/types';

function subscribeToFocus(listener: () => void): Unsubscribe {
  return focusManager.subscribe(listener);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
