import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import type { ByteSource, OutputFile, Task } from '#engine/host';
import { diskSource, writeAtomically } from '#server/node-host/disk-file';
import { nodeHost } from '#server/node-host/node-host';

export interface OutputOptions {
  output: string;
  force?: boolean;
}

export async function openInput(path: string): Promise<ByteSource> {
  if (statSync(path).isDirectory()) throw new Error(`${path}: This is a folder, not a file`);
  return diskSource(path);
}

/** Runs `work` with progress on a terminal's stderr; Ctrl-C cancels it. */
export async function runTask<Result>(label: string, work: (task: Task) => Promise<Result>): Promise<Result> {
  const cancellation = new AbortController();
  const cancel = (): void => cancellation.abort();
  const show = (text: string): void => {
    if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${text}`);
  };
  process.once('SIGINT', cancel).once('SIGTERM', cancel);
  try {
    return await work({
      host: nodeHost,
      signal: cancellation.signal,
      progress: (fraction) => show(`${label} ${Math.floor(fraction * 100)}%`),
    });
  } finally {
    process.off('SIGINT', cancel).off('SIGTERM', cancel);
    show('');
  }
}

/** Writes a command's output whole or not at all, and over an existing file only with `--force`. */
export function writeOutput<Result>(
  { output, force }: OutputOptions,
  fill: (file: OutputFile) => Promise<Result>,
  keep?: (result: Result) => boolean,
): Promise<Result> {
  if (!existsSync(dirname(output))) throw new Error(`${dirname(output)}: No such folder`);
  if (!force && existsSync(output)) throw new Error(`${output}: This file exists; add --force to replace it`);
  return writeAtomically(output, fill, keep);
}
