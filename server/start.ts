import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { startExpiry } from './expiry';
import { createApp } from './http/app';
import { JobWorker } from './jobs/job-worker';
import { openServices } from './services';
import type { JobSettings, ServerSettings } from './settings';
import { lockDataFolder, openDataFolder } from './store/data-folder';

/** An upload may take any time, so long as it keeps moving. */
const IDLE_CONNECTION_MS = 120_000;
const CLOSE_GRACE_MS = 5_000;

function createListener({ cert, key }: ServerSettings): Server {
  const options = { requestTimeout: 0, headersTimeout: 30_000, keepAliveTimeout: 65_000 };
  if (!cert || !key) return createServer(options);
  const credentials = { cert: readFileSync(cert), key: readFileSync(key) };
  try {
    return createTlsServer({ ...options, ...credentials });
  } catch (cause) {
    throw new Error('--cert and --key: Expected a PEM certificate and its private key', { cause });
  }
}

async function listen(listener: Server, { port, host, cert }: ServerSettings): Promise<string> {
  try {
    await once(listener.setTimeout(IDLE_CONNECTION_MS).listen(port, host), 'listening');
  } catch (cause) {
    const isTaken = (cause as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw isTaken ? new Error(`Port ${port} is in use; choose another with --port`, { cause }) : cause;
  }
  const name = host === '127.0.0.1' ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return `${cert ? 'https' : 'http'}://${name}:${(listener.address() as AddressInfo).port}`;
}

async function closeGently(listener: Server): Promise<void> {
  const impatience = setTimeout(() => listener.closeAllConnections(), CLOSE_GRACE_MS);
  await once(listener.close(), 'close');
  clearTimeout(impatience);
}

export async function startServer(settings: ServerSettings): Promise<{ url: string; stop(): Promise<void> }> {
  const listener = createListener(settings);
  const folder = openDataFolder(settings.data);
  const unlock = lockDataFolder(folder);
  const services = await openServices(folder, settings);
  let url = '';
  listener.on(
    'request',
    getRequestListener(createApp(services, settings, () => settings.publicUrl ?? url).fetch),
  );
  try {
    url = await listen(listener, settings);
  } catch (error) {
    await services.close();
    throw error;
  }
  const worker = settings.jobs > 0 ? new JobWorker(services, settings) : undefined;
  const stopExpiry = await startExpiry(services);

  return {
    url,
    async stop() {
      await Promise.all([closeGently(listener), worker?.stop(), stopExpiry()]);
      await services.close();
      unlock();
    },
  };
}

export async function startWorker(settings: JobSettings): Promise<{ stop(): Promise<void> }> {
  const services = await openServices(openDataFolder(settings.data), settings);
  const worker = new JobWorker(services, settings);
  return { stop: () => worker.stop().then(services.close) };
}
