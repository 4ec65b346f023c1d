import { CodedError } from '#contract/errors';
import { type InputFacts, MAX_ASSEMBLED_BYTES } from '#contract/workbench/assemble';
import type { IncomingFile } from '@/platform/pick-files';
import { formatSize } from '@/ui/format';
import { withWorkbench } from '@/workbench/workbench';
import { withPassword } from '../library/ask-password';

export interface InspectedFile extends IncomingFile, InputFacts {
  password?: string;
}

export const SIZE_LIMIT = formatSize(MAX_ASSEMBLED_BYTES);

export const SIGNATURE_WARNING = {
  title: 'The digital signature won’t hold',
  message: 'A signature covers only the exact file that was signed. The original keeps it.',
};

export function assertFitsOnPhone(name: string, bytes: number): void {
  if (bytes > MAX_ASSEMBLED_BYTES) {
    throw new CodedError(
      'too-large',
      `${name} is over ${SIZE_LIMIT}, the most that can be edited on this device`,
    );
  }
}

/** Asks for the file's password if it has one. */
export function inspectFile({ uri, name }: IncomingFile, signal: AbortSignal): Promise<InspectedFile> {
  return withPassword({ name }, (password) =>
    withWorkbench({ urgency: 'quick', signal }, async ({ call, lend }) => {
      const facts = await call('inspectInput', { file: await lend({ uri, name }), password });
      return { uri, name, password, ...facts };
    }),
  );
}
