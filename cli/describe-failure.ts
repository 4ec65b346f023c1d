const SYSTEM_REASONS: Record<string, string> = {
  ENOENT: 'No such file or folder',
  EACCES: 'Permission denied',
  EISDIR: 'This is a folder, not a file',
  ENOTDIR: 'Part of this path is not a folder',
  ENAMETOOLONG: 'This name is too long',
  EROFS: 'This disk is read-only',
  ENOSPC: 'Not enough space',
  EDQUOT: 'Not enough space',
  EFBIG: 'This disk cannot hold so large a file',
  EPERM: 'Permission denied',
};

function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.name === 'AbortError') return 'Cancelled';
  const { code = '', path } = error as NodeJS.ErrnoException;
  if (code === 'password-required') return `${error.message}; give it with --password`;
  const reason = SYSTEM_REASONS[code];
  if (!reason) return error.message;
  return path ? `${path}: ${reason}` : reason;
}

/** One line that names the file and the cause. A name cannot break the line or drive the terminal. */
export const describeFailure = (error: unknown): string => describe(error).replace(/\p{Cc}/gu, ' ');
