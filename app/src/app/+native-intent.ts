import { isReceivedUrl } from '@/platform/received-url';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isReceivedUrl(path)) return path;
  return initial ? '/' : null;
}
