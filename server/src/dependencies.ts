import type { RequestHandler } from 'express';
import { createLogger, type Logger } from './logger';
import { loadEnvironment, parseSettings, type Settings } from './settings';

export interface PushNotification {
  threadId: string;
  title: string;
  body: string;
}

export interface PushSender {
  send(pushToken: string, notification: PushNotification): Promise<void>;
}

/** Everything that an entry point passes to the server. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  /** Absent until a push vendor is chosen. */
  pushSender?: PushSender;
  /** Runs before the server's own middleware. */
  middleware?: RequestHandler[];
}

export function createProductionDependencies(): ServerDependencies {
  const settings = parseSettings(loadEnvironment());
  return { settings, logger: createLogger(settings.logLevel) };
}
