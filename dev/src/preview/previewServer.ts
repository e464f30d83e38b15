import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { build, createServer as createViteServer } from 'vite';
import type { MailServer } from '../standIns/mailServer';
import { createPreviewRouter, requireLoopbackHost } from './previewRouter';
import { BUILD_DIRECTORY, createViteConfig } from './viteConfig';

interface PreviewOptions {
  /** `development` reloads on change; `production` serves an optimized build. */
  mode: 'development' | 'production';
  port: number;
  serverUrl: string;
  mailServer: MailServer;
}

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves the app's screens to a browser, on loopback only. */
export async function startPreviewServer({
  mode,
  port,
  serverUrl,
  mailServer,
}: PreviewOptions): Promise<PreviewServer> {
  const app = express()
    .use(requireLoopbackHost)
    .use('/preview', createPreviewRouter(serverUrl, mailServer));
  const httpServer = http.createServer(app);

  const config = createViteConfig(mode);
  const viteServer =
    mode === 'development'
      ? await createViteServer({
          ...config,
          appType: 'mpa',
          server: { middlewareMode: true, hmr: { server: httpServer } },
        })
      : undefined;
  if (viteServer) {
    app.use(viteServer.middlewares);
  } else {
    await build(config);
    app.use(express.static(BUILD_DIRECTORY));
  }
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await viteServer?.close();
    },
  };
}
