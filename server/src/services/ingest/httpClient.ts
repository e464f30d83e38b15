import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@kikir/common';
import axios from 'axios';
import {
  type RequestFilteringAgentOptions,
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import type { Settings } from '../../settings';
import { RequestError, toRequestError } from './requestError';

type Query = Record<string, string | string[] | number | boolean | undefined>;

/** Makes every request to Lemmy, Bluesky and image hosts. Each method rejects with a RequestError. */
export interface HttpClient {
  /** Paces the requests to each host, and retries transient failures with backoff. */
  getJson(url: string, query?: Query): Promise<unknown>;
  /** Makes one attempt: the next ingest run is the retry. */
  downloadImage(url: string): Promise<Buffer>;
}

export interface HttpPolicy {
  /** With none set, the agents refuse every private, loopback and link-local address. */
  addressRules: RequestFilteringAgentOptions;
  /** The minimum time between two API requests to one host. */
  requestIntervalMs: number;
  /** Doubles with each retry. */
  retryDelayMs: number;
  /** For the whole response, so that a slow sender cannot hold a request open. */
  timeoutMs: number;
}

export const PUBLIC_HTTP_POLICY: HttpPolicy = {
  addressRules: {},
  // Lemmy's default allowance is three reads a second.
  requestIntervalMs: 500,
  retryDelayMs: 10_000,
  timeoutMs: 30_000,
};

const MAX_ATTEMPT_COUNT = 3;
const MAX_WAIT_MS = 60_000;
const MAX_PAUSE_MS = 24 * 60 * 60 * 1000;
const MAX_REDIRECT_COUNT = 5;
const ACCEPT_HEADERS = { json: 'application/json', arraybuffer: 'image/*' };

export function createHttpClient(
  { publicUrl, contactEmail }: Pick<Settings, 'publicUrl' | 'contactEmail'>,
  policy: HttpPolicy = PUBLIC_HTTP_POLICY,
): HttpClient {
  const agentOptions = { ...policy.addressRules, keepAlive: true };
  const client = axios.create({
    headers: { 'User-Agent': `Kikir/1.0 (+${publicUrl}; ${contactEmail})` },
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // Through a proxy, the agents would check the proxy's address and not the target's.
    proxy: false,
    maxRedirects: MAX_REDIRECT_COUNT,
    maxContentLength: LIMITS.maxUploadBytes,
    paramsSerializer: { indexes: null },
  });
  const resumeTimesByHost = new Map<string, number>();

  function getWaitMs(host: string): number {
    return Math.max(0, (resumeTimesByHost.get(host) ?? 0) - Date.now());
  }

  function pauseHost(host: string, durationMs: number): void {
    if (durationMs > getWaitMs(host)) {
      resumeTimesByHost.set(
        host,
        Date.now() + Math.min(durationMs, MAX_PAUSE_MS),
      );
    }
  }

  /** Waits for the next free slot of `host`, and reserves `intervalMs` after it. */
  async function waitForHost(host: string, intervalMs: number): Promise<void> {
    const waitMs = getWaitMs(host);
    if (waitMs > MAX_WAIT_MS) {
      throw new RequestError(
        `${host} is rate limited for another ${Math.ceil(waitMs / 1000)} s`,
      );
    }
    pauseHost(host, waitMs + intervalMs);
    if (waitMs > 0) {
      await sleep(waitMs);
    }
  }

  async function sendRequest<Body>(
    url: string,
    responseType: keyof typeof ACCEPT_HEADERS,
    query?: Query,
  ): Promise<Body> {
    const { host } = new URL(url);
    await waitForHost(
      host,
      responseType === 'json' ? policy.requestIntervalMs : 0,
    );
    try {
      const response = await client.get<Body>(url, {
        params: query,
        responseType,
        headers: { Accept: ACCEPT_HEADERS[responseType] },
        signal: AbortSignal.timeout(policy.timeoutMs),
      });
      return response.data;
    } catch (cause) {
      const error = toRequestError(host, cause);
      if (error.isRateLimited) {
        pauseHost(host, error.retryAfterMs ?? policy.retryDelayMs);
      }
      throw error;
    }
  }

  return {
    async getJson(url, query) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await sendRequest(url, 'json', query);
        } catch (error) {
          const isTransient =
            error instanceof RequestError && error.isTransient;
          if (!isTransient || attempt === MAX_ATTEMPT_COUNT) {
            throw error;
          }
          await sleep(policy.retryDelayMs * 2 ** (attempt - 1));
        }
      }
    },
    downloadImage: url => sendRequest<Buffer>(url, 'arraybuffer'),
  };
}
