import { useCallback } from 'react';
import { describeError } from '../i18n/describeError';
import type { Toasts } from '../services/toasts';
import { useAppServices } from './services';

export function useToasts(): Toasts {
  return useAppServices().toasts;
}

/** Returns a stable function that shows the reason for a failure as a toast. */
export function useShowError(): (error: unknown) => void {
  const { toasts, i18n } = useAppServices();
  return useCallback(
    error => toasts.show({ key: 'error', title: describeError(i18n.t, error) }),
    [toasts, i18n],
  );
}
