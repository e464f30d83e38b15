import { QueryClient } from '@tanstack/react-query';
import { createApiClient } from '../../src/services/apiClient';
import { openOfflineQueue } from '../../src/services/queue/offlineQueue';
import { createQueueStorage } from '../../src/services/queue/queueStorage';
import { createFakeDevice } from './fakeDevice';
import { createMemoryServer } from './memoryServer';
import { createMemoryTransport } from './memoryServer/transport';

/** Connects an account's services to an in-memory server, without React. */
export async function createServices(memeCount: number) {
  const server = createMemoryServer();
  const memes = server.createMemes(memeCount);
  const user = server.createUser();
  const device = createFakeDevice();
  const transport = createMemoryTransport(server);
  const api = createApiClient({
    serverUrl: 'https://kikir.example',
    httpAdapter: transport.httpAdapter,
    token: user.token,
  });
  const openQueue = () =>
    openOfflineQueue(api, createQueueStorage(device, user.id));
  return {
    memes,
    user,
    device,
    transport,
    api,
    openQueue,
    queue: await openQueue(),
    queryClient: new QueryClient(),
  };
}
