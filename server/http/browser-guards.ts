import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { CodedError } from '#contract/errors';
import { LINK_STYLE_SOURCE } from './link-pages';

const STRICT_POLICY = `default-src 'none'; style-src ${LINK_STYLE_SOURCE}; frame-ancestors 'none'; sandbox allow-downloads`;

export const strictUnlessSet: MiddlewareHandler = async (c, next) => {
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

export const allowOrigins =
  (isPublic: boolean): MiddlewareHandler =>
  (c, next) => {
    const origin = c.req.header('Origin');
    // tus has its own answer to an OPTIONS that is not a preflight.
    if (!origin) return next();
    if (isPublic || LOOPBACK_ORIGIN.test(origin)) return anyOrigin(c, next);
    throw new CodedError('bad-request', 'This server answers only pages on its own machine');
  };
