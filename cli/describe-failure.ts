const SYSTEM_REASONS: Record<string, string> = {
  ENOENT: 'No such file or folder',
  EACCES: 'Permission denied',
  EISDIR: 'This is a folder, not a file',
  ENOSPC: 'Not enough space',
};

/** One line that names the file and the cause. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.name === 'AbortError') return 'Cancelled';
  const { code = '', path } = error as NodeJS.ErrnoException;
  const reason = SYSTEM_REASONS[code];
  if (!reason) return error.message.replaceAll('\n', ' ');
  return path ? `${path}: ${reason}` : reason;
}
