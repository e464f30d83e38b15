import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';
import { DEFAULT_SOURCES_FILE } from './assetPaths';
import { ConfigurationError, formatValidationError } from './errors';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  trustedProxyCount: number;
  smtpUrl: string;
  mailFrom: string;
  contactEmail: string;
  mediaDirectory: string;
  sourcesFile: string;
  accountRequestsPerMinute: number;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

export function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({
    protocol,
    abort: true,
    error: `must be a URL such as ${example}`,
  });
}

function createIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number, string> {
  const error = `must be an integer from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
}

const MAIL_FROM_ERROR = 'must be an address such as Kikir <hello@example.com>';

const environmentSchema = z
  .object({
    DATABASE_URL: createUrlSchema(
      /^postgres(ql)?$/,
      'postgres://user:password@host/kikir',
    ),
    DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(1, 65_535).default(3000),
    PUBLIC_URL: createUrlSchema(/^https?$/, 'https://api.example.com')
      .refine(
        url => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
        'must use https unless its host is loopback',
      )
      .refine(url => new URL(url).pathname === '/', 'must not have a path')
      .optional(),
    TRUST_PROXY: createIntegerSchema(0, 10).optional(),
    SMTP_URL: createUrlSchema(
      /^smtps?$/,
      'smtps://user:password@mail.example.com',
    ),
    MAIL_FROM: z
      .string(MAIL_FROM_ERROR)
      .regex(/^[^@\n]+@[^@\s]+$/, MAIL_FROM_ERROR),
    CONTACT_EMAIL: z.email('must be an e-mail address'),
    MEDIA_DIR: z.string().default('media'),
    SOURCES_FILE: z.string().default(DEFAULT_SOURCES_FILE),
    ACCOUNT_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(
      6000,
    ),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
      .default('info'),
  })
  .refine(
    ({ PUBLIC_URL, HOST }) =>
      PUBLIC_URL !== undefined ||
      ['127.0.0.1', '::1', 'localhost'].includes(HOST),
    {
      path: ['PUBLIC_URL'],
      error: 'is required when HOST is not loopback',
    },
  )
  .refine(
    ({ PUBLIC_URL, TRUST_PROXY }) =>
      TRUST_PROXY !== undefined || !PUBLIC_URL || isLoopbackUrl(PUBLIC_URL),
    {
      path: ['TRUST_PROXY'],
      error:
        'must be the number of proxies in front of the server when PUBLIC_URL is not loopback',
    },
  );

/** Returns the process environment, completed by `.env` in the working directory. */
export function loadEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return process.env;
}

/** Throws a ConfigurationError that names each invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const trimmedEntries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(trimmedEntries),
  );
  if (error) {
    throw new ConfigurationError(
      `Invalid settings. ${formatValidationError(error)}`,
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(
      variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`,
    ).origin,
    trustedProxyCount: variables.TRUST_PROXY ?? 0,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    contactEmail: variables.CONTACT_EMAIL,
    mediaDirectory: path.resolve(variables.MEDIA_DIR),
    sourcesFile: path.resolve(variables.SOURCES_FILE),
    accountRequestsPerMinute: variables.ACCOUNT_REQUESTS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
