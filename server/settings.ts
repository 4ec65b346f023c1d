import { resolve } from 'node:path';
import bytes from 'bytes';
import * as v from 'valibot';

const decimal = v.pipe(v.string(), v.decimal('Expected a number'), v.transform(Number));
const count = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  v.pipe(
    decimal,
    v.check(
      (n) => Number.isInteger(n) && n >= least && n <= most,
      `Expected a whole number from ${least} to ${most}`,
    ),
  );
const size = v.pipe(
  v.string(),
  v.regex(/^\d+(\.\d+)? *([kmgt]b)?$/i, 'Expected a size such as 500MB'),
  v.transform((text) => bytes.parse(text) ?? 0),
);
const address = (schemes: string[]) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1)),
      `Expected an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    ),
  );

const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);

const redisUrl = address(['redis', 'rediss']);
const shared = {
  data: v.pipe(
    v.string(),
    v.nonEmpty('Expected a folder'),
    v.transform((path) => resolve(path)),
  ),
  jobMemory: v.pipe(size, v.minValue(100 * 2 ** 20, 'Expected at least 100MB')),
  jobTimeout: v.pipe(decimal, v.gtValue(0, 'Expected more than 0'), v.maxValue(720, 'Expected at most 720')),
  sentryDsn: v.optional(address(['https', 'http'])),
};

export const WorkerSettings = v.object({ ...shared, redis: redisUrl, jobs: count(1, 1024) });

export const ServerSettings = v.pipe(
  v.object({
    ...shared,
    redis: v.optional(redisUrl),
    jobs: count(0, 1024),
    port: count(0, 65_535),
    host: v.string(),
    publicUrl: v.optional(
      v.pipe(
        address(['https', 'http']),
        v.transform((text) => new URL(text)),
        v.check(
          (url) => url.protocol === 'https:' || isLoopback(url.hostname),
          'Expected an https:// address',
        ),
        v.check((url) => url.href === `${url.origin}/`, 'Expected an address with no path'),
        v.transform((url) => url.origin),
      ),
    ),
    cert: v.optional(v.string()),
    key: v.optional(v.string()),
    behindProxy: v.optional(v.boolean(), false),
    maxFileSize: v.optional(size),
    maxStorage: v.optional(size),
    minFreeDisk: size,
    requestsPerMinute: count(1),
    startsPerHour: count(1),
  }),
  v.check(({ cert, key }) => !cert === !key, '--cert and --key go together'),
  v.check(
    ({ host, cert, behindProxy }) => isLoopback(host) || Boolean(cert) || behindProxy,
    'A --host other than loopback needs --cert and --key, or --behind-proxy',
  ),
  v.check(
    ({ host, behindProxy, publicUrl }) => Boolean(publicUrl) || (isLoopback(host) && !behindProxy),
    'Set --public-url to the address that people reach this server at; links are built from it',
  ),
  v.check(({ jobs, redis }) => jobs > 0 || Boolean(redis), '--jobs 0 needs --redis and a `pdfrc worker`'),
);
export type ServerSettings = v.InferOutput<typeof ServerSettings>;

/** What running jobs needs, in the server or in a worker. `jobTimeout` is in minutes. */
export type JobSettings = Pick<ServerSettings, keyof typeof shared | 'redis' | 'jobs'>;

/** Turns a command's options into settings, or fails with one line that names the option. */
export function parseSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  options: unknown,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, options, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const option = v.getDotPath(issue)?.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  throw new Error(option ? `--${option}: ${issue.message}` : issue.message);
}
