import pino, { type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** A write for each request's line would cost more than formatting it. pino flushes on exit. */
const BUFFERED_OUTPUT = { sync: false, minLength: 4096, periodicFlush: 200 };

/** Keeps the message and stack only: libraries attach rows, addresses and credentials to their errors. */
function serializeError(error: Error): object {
  const { type, message, stack } = pino.stdSerializers.err(error);
  return { type, message, stack };
}

/** Writes JSON lines, by default to standard output without blocking the event loop. */
export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(BUFFERED_OUTPUT),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
