import {
  type HttpPolicy,
  PUBLIC_HTTP_POLICY,
} from '@kikir/server/services/ingest/httpClient';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Reaches the stand-ins and nothing else, without the pacing that real hosts need. */
export const LOOPBACK_HTTP_POLICY: HttpPolicy = {
  ...PUBLIC_HTTP_POLICY,
  addressRules: {
    allowIPAddressList: [LOOPBACK_ADDRESS],
    filter: address => address === LOOPBACK_ADDRESS,
  },
  requestIntervalMs: 0,
  retryDelayMs: 10,
};
