import type { Unsubscribe } from '../../device/types';
import type { Account } from '../account';
import type { AppServices } from '../appServices';
import { invalidateRoutes } from '../cache/queryKeys';
import { deliverLaughs } from '../laughs/laughDelivery';
import { createLaughToast } from '../laughs/laughToast';
import { notifyOfEvents } from './backgroundNotifications';
import { syncCache } from './cacheSync';
import { maintainConnection } from './connection';

/** Opens the account's socket, and routes its events to the cache, the laugh toast and notifications. */
export function startRealtime(
  services: AppServices,
  account: Account,
  openThread: (threadId: string) => void,
): Unsubscribe {
  const socket = account.createSocket();
  syncCache(socket, account);
  deliverLaughs(socket, account, createLaughToast(services, openThread));
  notifyOfEvents(socket, account, services);
  return maintainConnection(socket, () => {
    // If the session was revoked, the 401 of this request leads to sign-in.
    void invalidateRoutes(account.queryClient, ['getMe']);
  });
}
