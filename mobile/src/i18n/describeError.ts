import { LIMITS } from '@kikir/common';
import type { TFunction } from 'i18next';
import { RequestError } from '../services/requestError';

/** Returns the sentence that tells the user why an action failed. */
export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof RequestError)) {
    return t('errors.internal');
  }
  return t(`errors.${error.code}`, {
    ...LIMITS,
    waitMinutes: Math.ceil((error.retryAfterSeconds ?? 1) / 60),
  });
}
