export type EngineErrorCode =
  | 'not-pdf'
  | 'damaged'
  | 'password-required'
  | 'wrong-password'
  | 'unsupported-image'
  | 'too-large'
  | 'check-failed';

/** A failure that the user can act on. Its message is one line naming the file and the cause. */
export class EngineError extends Error {
  override readonly name = 'EngineError';

  constructor(
    readonly code: EngineErrorCode,
    readonly fileName: string,
    readonly reason: string,
    options?: ErrorOptions,
  ) {
    super(`${fileName}: ${reason}`, options);
  }
}
