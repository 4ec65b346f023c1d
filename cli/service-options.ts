import { availableParallelism } from 'node:os';
import { type Command, Option } from 'commander';

/** An option that `PDFRC_NAME` in the environment can also set. */
export function setting(flags: string, description: string, fallback?: string): Option {
  const option = new Option(flags, description).default(fallback);
  return option.env(`PDFRC_${option.name().toUpperCase().replaceAll('-', '_')}`);
}

export function addJobOptions(command: Command): Command {
  return command
    .addOption(setting('--jobs <n>', 'jobs to run at once', String(Math.max(2, availableParallelism()))))
    .addOption(setting('--job-memory <size>', 'memory that one job may use', '2GB'))
    .addOption(setting('--job-timeout <minutes>', 'time that one job may take', '30'))
    .addOption(setting('--sentry-dsn <dsn>', 'send crash reports, free of names and paths, to Sentry'));
}

/** Closing the queue waits for Redis, which may never answer. */
const STOP_DEADLINE_MS = 20_000;

/** The first Ctrl-C or SIGTERM stops the service gracefully; a second ends the process at once. */
export function stopOnSignal(service: { stop(): Promise<void> }): Promise<void> {
  return new Promise((resolve) => {
    const stop = (): void => {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
      resolve(service.stop());
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}
