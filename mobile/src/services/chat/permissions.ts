import type { Thread } from '@kikir/common';

/** True when the user may laugh and react. The curator's thread allows both, but no messages. */
export function canRespond({ canSend, isCurator }: Thread): boolean {
  return canSend || isCurator;
}
