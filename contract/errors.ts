import * as v from 'valibot';

/** Every failure that crosses HTTP or the WebView channel has one of these codes. */
export const ErrorCode = v.picklist([
  'not-pdf',
  'damaged',
  'password-required',
  'wrong-password',
  'unsupported-image',
  'too-large',
  'check-failed',
  'no-space',
  'cancelled',
  'page-lost',
  'bad-request',
  'not-found',
  'conflict',
  'rate-limited',
  'timeout',
  'unreachable',
  'internal',
]);
export type ErrorCode = v.InferOutput<typeof ErrorCode>;

/** A failure whose message is fit to show to the user. */
export class CodedError extends Error {
  override readonly name = 'CodedError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function errorCodeOf(error: unknown): ErrorCode {
  if (error instanceof Error && error.name === 'AbortError') return 'cancelled';
  return v.is(v.object({ code: ErrorCode }), error) ? error.code : 'internal';
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
