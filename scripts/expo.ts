import { spawnSync } from 'node:child_process';

/** Runs Expo's command line, offline, and shows its output only if it fails. */
export function runExpo(args: string[], { cwd = 'app', env = {} } = {}): void {
  const run = spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    encoding: 'utf8',
  });
  if (run.status !== 0)
    throw new Error(`expo ${args.join(' ')} failed:\n${run.error ?? ''}${run.stdout}${run.stderr}`);
}
