import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { ServerSettings } from '../settings';

/** An upload may take any time, so long as it keeps moving. */
const IDLE_CONNECTION_MS = 120_000;
const CLOSE_GRACE_MS = 5_000;

export function createListener({ cert, key }: ServerSettings): Server {
  const options = { requestTimeout: 0, headersTimeout: 30_000, keepAliveTimeout: 65_000 };
  if (!cert || !key) return createServer(options);
  const credentials = { cert: readFileSync(cert), key: readFileSync(key) };
  try {
    return createTlsServer({ ...options, ...credentials });
  } catch (cause) {
    throw new Error('--cert and --key: Expected a PEM certificate and its private key', { cause });
  }
}

export async function listen(listener: Server, { port, host, cert }: ServerSettings): Promise<string> {
  try {
    await once(listener.setTimeout(IDLE_CONNECTION_MS).listen(port, host), 'listening');
  } catch (cause) {
    const notHere = `--host: ${host} is not an address of this machine`;
    const reasons: Record<string, string> = {
      EADDRINUSE: `Port ${port} is in use; choose another with --port`,
      EACCES: `This user may not listen on port ${port}; choose one above 1023 with --port`,
      EADDRNOTAVAIL: notHere,
      ENOTFOUND: notHere,
    };
    const reason = reasons[(cause as NodeJS.ErrnoException).code ?? ''];
    throw reason ? new Error(reason, { cause }) : cause;
  }
  const name = host === '127.0.0.1' ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return `${cert ? 'https' : 'http'}://${name}:${(listener.address() as AddressInfo).port}`;
}

export async function closeGently(listener: Server): Promise<void> {
  const impatience = setTimeout(() => listener.closeAllConnections(), CLOSE_GRACE_MS);
  await once(listener.close(), 'close');
  clearTimeout(impatience);
}
