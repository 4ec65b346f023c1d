import { Command } from 'commander';
import { addJobOptions, setting, stopOnSignal } from '../service-options';

export const workerCommand = addJobOptions(
  new Command('worker')
    .description('Run jobs for a server that uses Redis')
    .addOption(setting('--redis <url>', "the server's Redis").makeOptionMandatory())
    .addOption(setting('--data <folder>', "the server's data folder").makeOptionMandatory()),
)
  .addHelpText(
    'after',
    `
Example:
  pdfrc serve --redis redis://localhost --data /srv/pdfrc --jobs 0
  pdfrc worker --redis redis://localhost --data /srv/pdfrc --jobs 8`,
  )
  .action(async (options: unknown) => {
    const { parseSettings, WorkerSettings } = await import('#server/settings');
    const settings = parseSettings(WorkerSettings, options);
    const { startWorker } = await import('#server/start');
    const stopped = stopOnSignal(await startWorker(settings));
    console.log('The worker is ready');
    await stopped;
  });
