import type { RequestHandler } from 'express';
import { createLogger, type Logger } from './logger';
import { PUBLIC_BLUESKY_URL } from './services/ingest/bluesky/blueskyClient';
import {
  createHttpClient,
  type HttpClient,
} from './services/ingest/httpClient';
import { loadEnvironment, parseSettings, type Settings } from './settings';

export interface PushNotification {
  threadId: string;
  title: string;
  body: string;
}

export interface PushSender {
  send(pushToken: string, notification: PushNotification): Promise<void>;
}

/** How the server reaches Lemmy, Bluesky and their image hosts. */
export interface SourceAccess {
  httpClient: HttpClient;
  blueskyUrl: string;
}

/** Everything that an entry point passes to the server. */
export interface ServerDependencies extends SourceAccess {
  settings: Settings;
  logger: Logger;
  /** Absent until a push vendor is chosen. */
  pushSender?: PushSender;
  /** Runs before the server's own middleware. */
  middleware?: RequestHandler[];
}

export function createPublicSourceAccess(settings: Settings): SourceAccess {
  return {
    httpClient: createHttpClient(settings),
    blueskyUrl: PUBLIC_BLUESKY_URL,
  };
}

export function createProductionDependencies(): ServerDependencies {
  const settings = parseSettings(loadEnvironment());
  return {
    settings,
    logger: createLogger(settings.logLevel),
    ...createPublicSourceAccess(settings),
  };
}
