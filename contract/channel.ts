import * as v from 'valibot';
import { CodedError, ErrorCode, errorCodeOf, messageOf } from './errors';

/** The calls that one end of a channel answers, each with the schemas of its parameters and result. */
export type Methods = Record<string, { params: v.GenericSchema; result: v.GenericSchema }>;
export type Params<M extends Methods, Name extends keyof M> = v.InferOutput<M[Name]['params']>;
export type Result<M extends Methods, Name extends keyof M> = v.InferOutput<M[Name]['result']>;

export interface CallContext {
  signal: AbortSignal;
  progress(fraction: number): void;
}

export type Handlers<M extends Methods, Context = CallContext> = {
  [Name in keyof M]: (
    params: Params<M, Name>,
    context: Context,
  ) => Result<M, Name> | Promise<Result<M, Name>>;
};

export type Call<M extends Methods> = <Name extends keyof M & string>(
  method: Name,
  params: Params<M, Name>,
  context?: Partial<CallContext>,
) => Promise<Result<M, Name>>;

export interface Channel<Remote extends Methods> {
  call: Call<Remote>;
  /** Feed it every string that arrives from the other end. */
  receive(text: string): void;
  /** The other end has gone: fails our calls to it and cancels its calls to us. */
  reset(reason: Error): void;
}

const id = v.number();
const Message = v.variant('type', [
  v.object({ type: v.literal('call'), id, method: v.string(), params: v.optional(v.unknown()) }),
  v.object({ type: v.literal('cancel'), id }),
  v.object({ type: v.literal('progress'), id, fraction: v.number() }),
  v.object({ type: v.literal('result'), id, result: v.optional(v.unknown()) }),
  v.object({ type: v.literal('error'), id, code: ErrorCode, message: v.string() }),
]);
type Message = v.InferOutput<typeof Message>;

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: Error): void;
  progress?(fraction: number): void;
}

/** Two-way calls over anything that carries strings. Each end validates all that it receives. */
export function createChannel<Local extends Methods, Remote extends Methods>(options: {
  local: Local;
  remote: Remote;
  handlers: Handlers<Local>;
  send(text: string): void;
}): Channel<Remote> {
  const pending = new Map<number, PendingCall>();
  const running = new Map<number, AbortController>();
  let nextId = 0;
  const send = (message: Message): void => options.send(JSON.stringify(message));

  async function answer({ id, method, params }: Message & { type: 'call' }): Promise<void> {
    const cancellation = new AbortController();
    const reply = (message: Message): void => {
      if (!cancellation.signal.aborted) send(message);
    };
    running.set(id, cancellation);
    try {
      const schemas = options.local[method];
      const handler = options.handlers[method];
      if (!schemas?.params || !handler) throw new Error(`Unknown call: ${method}`);
      const result = await handler(v.parse(schemas.params, params), {
        signal: cancellation.signal,
        progress: (fraction) => reply({ type: 'progress', id, fraction }),
      });
      reply({ type: 'result', id, result });
    } catch (error) {
      reply({ type: 'error', id, code: errorCodeOf(error), message: messageOf(error) });
    } finally {
      if (running.get(id) === cancellation) running.delete(id);
    }
  }

  return {
    async call(method, params, { signal, progress } = {}) {
      const id = nextId++;
      const cancel = (): void => {
        pending.get(id)?.reject(new CodedError('cancelled', 'Cancelled'));
        send({ type: 'cancel', id });
      };
      if (signal?.aborted) throw new CodedError('cancelled', 'Cancelled');
      signal?.addEventListener('abort', cancel);
      try {
        const result = await new Promise((resolve, reject) => {
          pending.set(id, { resolve, reject, progress });
          send({ type: 'call', id, method, params });
        });
        return v.parse((options.remote[method] as Remote[typeof method]).result, result);
      } finally {
        pending.delete(id);
        signal?.removeEventListener('abort', cancel);
      }
    },

    receive(text) {
      const message = v.parse(Message, JSON.parse(text));
      switch (message.type) {
        case 'call':
          return void answer(message);
        case 'cancel':
          return running.get(message.id)?.abort();
        case 'progress':
          return pending.get(message.id)?.progress?.(message.fraction);
        case 'result':
          return pending.get(message.id)?.resolve(message.result);
        case 'error':
          return pending.get(message.id)?.reject(new CodedError(message.code, message.message));
      }
    },

    reset(reason) {
      for (const call of pending.values()) call.reject(reason);
      for (const cancellation of running.values()) cancellation.abort();
      running.clear();
    },
  };
}
