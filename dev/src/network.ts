import os from 'node:os';
import { ConfigurationError } from '@kikir/server/errors';
import type { Environment } from '@kikir/server/settings';
import getPort from 'get-port';

/** Returns the port that the variable `name` selects, after checking that it is free. */
export async function requireFreePort(
  environment: Environment,
  name: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(environment[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new ConfigurationError(`${name} must be an integer from 1 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new ConfigurationError(
      `Port ${port} is in use. Stop the program that uses it, or run: ${name}=${port + 1} npm run dev`,
    );
  }
  return port;
}

export function getLanAddress(): string {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new ConfigurationError(
      '--lan needs a network interface with an IPv4 address.',
    );
  }
  return lanInterface.address;
}
