import { setTimeout } from 'node:timers/promises';
import { Hono, type MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { CodedError } from '#contract/errors';
import { log } from '../monitor';
import type { Services } from '../services';
import type { ServerSettings } from '../settings';
import { fileRoutes } from './file-routes';
import { jobRoutes } from './job-routes';
import { rateLimit } from './limits';
import { LINK_STYLE_SOURCE } from './link-pages';
import { linkRoutes } from './link-routes';
import { ocrRoutes } from './ocr-routes';
import { openApiDocument } from './openapi';
import { describeError } from './replies';
import { webApp } from './web-app';

const HEALTH_TIMEOUT_MS = 3000;
const STRICT_POLICY = `default-src 'none'; style-src ${LINK_STYLE_SOURCE}; frame-ancestors 'none'; sandbox allow-downloads`;

/** Logs the route's pattern, since the path holds a key. Polls and downloads that succeed are left out. */
const logRequests: MiddlewareHandler = async (c, next) => {
  const started = performance.now();
  await next();
  if (c.res.ok && !['POST', 'DELETE'].includes(c.req.method)) return;
  const ms = Math.round(performance.now() - started);
  log.info({ method: c.req.method, route: routePath(c), status: c.res.status, ms }, 'request');
};

const strictUnlessSet: MiddlewareHandler = async (c, next) => {
  await next();
  if (!c.res.headers.has('Content-Security-Policy'))
    c.res.headers.set('Content-Security-Policy', STRICT_POLICY);
  if (!c.res.headers.has('Cache-Control')) c.res.headers.set('Cache-Control', 'no-store');
};

/** There are no cookies or accounts to borrow, so a public server lets any origin call. */
const anyOrigin = cors({
  exposeHeaders: [
    'Location',
    'Upload-Offset',
    'Upload-Length',
    'Tus-Resumable',
    'Content-Range',
    'Retry-After',
  ],
  maxAge: 86_400,
});

/** A private server must not be filled by whichever website its owner has open. */
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export function createApp(services: Services, settings: ServerSettings, publicUrl: () => string): Hono {
  const { behindProxy, requestsPerMinute, startsPerHour } = settings;
  return (
    new Hono()
      .use(
        logRequests,
        secureHeaders({ xFrameOptions: 'DENY', strictTransportSecurity: 'max-age=31536000' }),
        strictUnlessSet,
      )
      // tus has its own answer to an OPTIONS that is not a preflight.
      .use((c, next) => {
        const origin = c.req.header('Origin');
        if (!origin) return next();
        if (settings.publicUrl || LOOPBACK_ORIGIN.test(origin)) return anyOrigin(c, next);
        throw new CodedError('bad-request', 'This server answers only pages on its own machine');
      })
      .use(rateLimit(requestsPerMinute, 60, behindProxy))
      .on('POST', ['/files', '/jobs', '/links'], rateLimit(startsPerHour, 3600, behindProxy))
      .route('/files', fileRoutes(services, settings, publicUrl))
      .route('/jobs', jobRoutes(services, publicUrl))
      .route('/', linkRoutes(services, publicUrl))
      .route('/ocr/languages', ocrRoutes())
      .get('/openapi.json', (c) => c.json(openApiDocument))
      .get('/health', async (c) => {
        const answer = services.queues.jobs.getWaitingCount();
        if (
          (await Promise.race([answer, setTimeout(HEALTH_TIMEOUT_MS, undefined, { ref: false })])) ===
          undefined
        ) {
          throw new CodedError('unreachable', 'The queue is not answering');
        }
        return c.json({ status: 'ok' });
      })
      .route('/', webApp())
      .notFound((c) => c.json({ error: 'There is nothing at this address', code: 'not-found' }, 404))
      .onError((error, c) => {
        const { status, body } = describeError(error);
        return c.json(body, status);
      })
  );
}
