import { Hono } from 'hono';
import { CodedError } from '#contract/errors';
import type { Services } from '../services';

export function healthRoute({ queues }: Services): Hono {
  return new Hono().get('/', async (c) => {
    if ((await queues.countNewJobs()) !== undefined) return c.json({ status: 'ok' });
    throw new CodedError('unreachable', 'The queue is not answering');
  });
}
