import {
  useLanguageSync,
  useQueueSync,
  useTimezoneSync,
} from '../../hooks/accountSync';
import { useChatSync } from '../../hooks/chatSync';

/** Runs the background work of a signed-in account. It renders nothing, so its updates re-render no screen. */
export function AccountEffects(): null {
  useLanguageSync();
  useTimezoneSync();
  useQueueSync();
  useChatSync();
  return null;
}
