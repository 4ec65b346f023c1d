import { startCrashReports } from './monitor';
import { openQueues, type Queues } from './queue/queues';
import type { JobSettings } from './settings';
import type { DataFolder } from './store/data-folder';
import { FileStore } from './store/file-store';
import { JobStore } from './store/job-store';

/** What the server and a worker both stand on. */
export interface Services {
  folder: DataFolder;
  files: FileStore;
  jobs: JobStore;
  queues: Queues;
  close(): Promise<void>;
}

export async function openServices(folder: DataFolder, settings: JobSettings): Promise<Services> {
  const flushReports = settings.sentryDsn ? await startCrashReports(settings.sentryDsn) : undefined;
  const queues = await openQueues(folder, settings.redis);
  return {
    folder,
    files: new FileStore(folder),
    jobs: new JobStore(folder),
    queues,
    async close() {
      await queues.close();
      await flushReports?.();
    },
  };
}
