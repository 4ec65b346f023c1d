import { setTimeout } from 'node:timers/promises';
import { getRequestListener } from '@hono/node-server';
import { startExpiry } from './expiry';
import { createApp } from './http/app';
import { closeGently, createListener, listen } from './http/listener';
import { JobWorker } from './jobs/job-worker';
import { log } from './monitor';
import { openServices } from './services';
import type { JobSettings, ServerSettings } from './settings';
import { isServersFolder, lockDataFolder, openDataFolder } from './store/data-folder';

const FOLDER_CHECK_MS = 500;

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
  // In any other folder, a worker would take the server's jobs from the queue and find nothing to do.
  if (!isServersFolder(settings.data)) log.warn('waiting for a server to use the --data folder');
  while (!isServersFolder(settings.data)) await setTimeout(FOLDER_CHECK_MS);
  const services = await openServices(openDataFolder(settings.data), settings);
  const worker = new JobWorker(services, settings);
  return { stop: () => worker.stop().then(services.close) };
}
