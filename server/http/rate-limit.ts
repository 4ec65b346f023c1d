import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { CodedError } from '#contract/errors';
import { INSTALL_ID_HEADER } from '#contract/http';

/** A mobile network or an office puts many phones behind one address. */
const INSTALLS_PER_ADDRESS = 10;

/** One IPv6 subscriber holds a whole /64, so that is what counts as an address. */
export function networkOf(address: string): string {
  if (!address.includes(':') || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

function clientAddress(c: Context, behindProxy: boolean): string {
  // Only the last entry is the proxy's own word; the client can write the others.
  const forwarded = behindProxy ? c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() : undefined;
  return networkOf(forwarded ?? getConnInfo(c).remote.address ?? '');
}

/** Allows each install `points` requests in `seconds`. Anyone can invent an install id, so addresses count too. */
export function rateLimit(points: number, seconds: number, behindProxy: boolean): MiddlewareHandler {
  const addresses = new RateLimiterMemory({ points: points * INSTALLS_PER_ADDRESS, duration: seconds });
  const installs = new RateLimiterMemory({ points, duration: seconds });

  return async (c, next) => {
    const charge = async (limiter: RateLimiterMemory, client: string): Promise<void> => {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(client);
      if (consumedPoints <= limiter.points) return;
      const minutes = Math.ceil(msBeforeNext / 60_000);
      c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new CodedError(
        'rate-limited',
        `Too many requests; try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}`,
      );
    };
    await charge(addresses, clientAddress(c, behindProxy));
    const installId = c.req.header(INSTALL_ID_HEADER);
    if (installId) await charge(installs, installId.slice(0, 128));
    await next();
  };
}
