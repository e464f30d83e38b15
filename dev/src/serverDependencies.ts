import type { ServerDependencies } from '@kikir/server/dependencies';
import { createLogger } from '@kikir/server/logger';
import { createHttpClient } from '@kikir/server/services/ingest/httpClient';
import { type Environment, parseSettings } from '@kikir/server/settings';
import cors from 'cors';
import { LOOPBACK_HTTP_POLICY } from './standIns/loopbackHttpPolicy';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const PREFLIGHT_CACHE_SECONDS = 600;

/** What development and tests pass to the real server. BLUESKY_URL names the Bluesky stand-in. */
export function createDevelopmentDependencies(
  environment: Environment,
): ServerDependencies {
  const settings = parseSettings(environment);
  return {
    settings,
    logger: createLogger(settings.logLevel, process.stderr),
    httpClient: createHttpClient(settings, LOOPBACK_HTTP_POLICY),
    blueskyUrl: environment.BLUESKY_URL ?? 'http://bluesky.invalid',
    // Phones need no CORS; the browser preview, on another port, does.
    middleware: [
      cors({
        origin: LOOPBACK_ORIGIN_PATTERN,
        maxAge: PREFLIGHT_CACHE_SECONDS,
      }),
    ],
  };
}
