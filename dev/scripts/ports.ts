import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';

import {pollUntil} from '../client/pollUntil';
import {PrerequisiteError} from './environment';

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  await once(server.close(), 'close');
  return port;
}

/** Stays below the ephemeral range, where an outgoing connection could take the port meanwhile. */
export function findFreePort(): Promise<number> {
  return pollUntil('a free port', () =>
    probePort(randomInt(20_000, 32_000)).catch(() => undefined),
  );
}

/** Returns the port in the environment variable `settingName`, after checking that it is free. */
export async function getConfiguredPort(settingName: string): Promise<number> {
  const port = Number(process.env[settingName]);
  try {
    return await probePort(port);
  } catch {
    throw new PrerequisiteError(`Port ${port} is not available. Free it, or set ${settingName}.`);
  }
}

export async function waitUntilHealthy(apiUrl: string): Promise<void> {
  await pollUntil(`a response from ${apiUrl}/health`, () =>
    fetch(`${apiUrl}/health`).catch(() => undefined),
  );
}
