// Comlink passes on only the message of a thrown error. Both ends import this so that its code crosses too.
import { type TransferHandler, transferHandlers } from 'comlink';
import { CodedError, type ErrorCode, errorCodeOf, messageOf } from '#contract/errors';

type Thrown = TransferHandler<{ value: unknown }, { code: ErrorCode; message: string }>;

const handler: Thrown = {
  canHandle: (transferHandlers.get('throw') as Thrown).canHandle,
  serialize: ({ value }) => [{ code: errorCodeOf(value), message: messageOf(value) }, []],
  deserialize({ code, message }) {
    throw new CodedError(code, message);
  },
};
transferHandlers.set('throw', handler);
