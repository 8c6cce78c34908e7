import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';

import {pollUntil} from '../client/pollUntil';
import {PrerequisiteError} from './environment';

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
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
