import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { CodedError, type ErrorCode } from '#contract/errors';
import type { ErrorReply } from '#contract/http';
import { reportError } from '../monitor';

const STATUSES: Partial<Record<ErrorCode, ContentfulStatusCode>> = {
  'bad-request': 400,
  'not-found': 404,
  conflict: 409,
  'too-large': 413,
  'rate-limited': 429,
  'no-space': 507,
  unreachable: 503,
};

export const nothingHere = (): CodedError => new CodedError('not-found', 'There is nothing at this address');

export const fileGone = (): CodedError =>
  new CodedError('not-found', 'This file is not on the server; it may have expired');

export const serverFull = (): CodedError =>
  new CodedError('no-space', 'The server does not have enough space for this file');

export function describeError(error: unknown): { status: ContentfulStatusCode; body: ErrorReply } {
  if (error instanceof CodedError) {
    return { status: STATUSES[error.code] ?? 500, body: { error: error.message, code: error.code } };
  }
  if ((error as NodeJS.ErrnoException).code === 'ENOSPC') return describeError(serverFull());
  reportError('request', error);
  return { status: 500, body: { error: 'The server could not do this; try again', code: 'internal' } };
}
