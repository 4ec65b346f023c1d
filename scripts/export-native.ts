import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '#testing/scratch';
import { runExpo } from './expo';

export interface NativeBundle {
  platform: string;
  /** Paths. The source map is beside the code. */
  code: string;
  assets: string[];
}

/** Exports what a phone build embeds, into a scratch folder. */
export function exportNative(): NativeBundle[] {
  const output = scratchFolder();
  // Hermes's compiler comes for Linux only on x64.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  runExpo(['export', ...platforms, '--output-dir', output, '--source-maps', ...bytecode]);
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
  };
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    code: join(output, bundle),
    assets: assets.map(({ path }) => join(output, path)),
  }));
}
