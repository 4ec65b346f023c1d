import { setTimeout } from 'node:timers/promises';
import { Hono } from 'hono';
import { CodedError } from '#contract/errors';
import type { Services } from '../services';

/** While Redis is down, a command waits for it without end. */
const TIMEOUT_MS = 3000;

export function healthRoute({ queues }: Services): Hono {
  return new Hono().get('/', async (c) => {
    const answered = queues.jobs.getWaitingCount().then(() => true);
    if (await Promise.race([answered, setTimeout(TIMEOUT_MS, false, { ref: false })])) {
      return c.json({ status: 'ok' });
    }
    throw new CodedError('unreachable', 'The queue is not answering');
  });
}
