import { accessSync, constants, existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import type { ByteSource, OutputFile, Task } from '#engine/host';
import { diskSource, writeAtomically } from '#server/node-host/disk-file';
import { nodeHost } from '#server/node-host/node-host';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface OutputOptions {
  output: string;
  force?: boolean;
}

export async function openInput(path: string): Promise<ByteSource> {
  const stats = statSync(path);
  if (stats.isDirectory()) throw new Error(`${path}: This is a folder, not a file`);
  if (!stats.isFile()) throw new Error(`${path}: A pipe or device cannot be read; save it to a file first`);
  return diskSource(path);
}

/** Runs `work` with progress on a terminal's stderr; Ctrl-C or closing the terminal cancels it. */
export async function runTask<Result>(label: string, work: (task: Task) => Promise<Result>): Promise<Result> {
  const cancellation = new AbortController();
  const cancel = (): void => cancellation.abort();
  const show = (text: string): void => {
    if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${text}`);
  };
  for (const signal of STOP_SIGNALS) process.once(signal, cancel);
  try {
    return await work({
      host: nodeHost,
      signal: cancellation.signal,
      progress: (fraction) => show(`${label} ${Math.floor(fraction * 100)}%`),
    });
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, cancel);
    show('');
  }
}

function assertWritable({ output, force }: OutputOptions, inputs: ByteSource[]): void {
  if (!output) throw new Error('The name after -o is empty');
  if (!existsSync(dirname(output))) throw new Error(`${dirname(output)}: No such folder`);
  const existing = statSync(output, { bigint: true, throwIfNoEntry: false });
  accessSync(dirname(output), constants.W_OK);
  if (!existing) return;
  if (!existing.isFile()) throw new Error(`${output}: This is not a file; name the file to write`);
  // Links, and disks that ignore case, give one file many names.
  const isInput = inputs.some(({ path }) => {
    const input = path && statSync(path, { bigint: true, throwIfNoEntry: false });
    return input && input.dev === existing.dev && input.ino === existing.ino;
  });
  if (isInput) throw new Error(`${output}: An input is never replaced; choose another name`);
  if (!force) throw new Error(`${output}: This file exists; add --force to replace it`);
}

/** Writes a command's output whole or not at all: never over an input, and over another file only with `--force`. */
export function writeOutput<Result>(
  options: OutputOptions,
  inputs: ByteSource[],
  fill: (file: OutputFile) => Promise<Result>,
  keep?: (result: Result) => boolean,
): Promise<Result> {
  assertWritable(options, inputs);
  const fillAndRecheck = async (file: OutputFile): Promise<Result> => {
    const result = await fill(file);
    // The name may have been taken while the work ran.
    assertWritable(options, inputs);
    return result;
  };
  return writeAtomically(options.output, fillAndRecheck, keep);
}
