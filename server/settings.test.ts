import { expect, test } from 'vitest';
import { parseSettings, ServerSettings } from './settings';

const defaults = {
  port: '8787',
  host: '127.0.0.1',
  data: 'data',
  jobs: '2',
  jobMemory: '2GB',
  jobTimeout: '30',
  minFreeDisk: '200MB',
  requestsPerMinute: '10',
  startsPerHour: '10',
};

test('sizes and addresses are read', () => {
  const options = {
    host: '0.0.0.0',
    behindProxy: true,
    publicUrl: 'https://pdf.example.org/',
    maxStorage: '1.5 gb',
  };
  expect(parseSettings(ServerSettings, { ...defaults, ...options })).toMatchObject({
    publicUrl: 'https://pdf.example.org',
    maxStorage: 1.5 * 2 ** 30,
  });
});

test.each([
  [{ port: '70000' }, '--port: Expected a whole number'],
  [{ maxFileSize: 'plenty' }, '--max-file-size: Expected a size'],
  [{ jobMemory: '2' }, '--job-memory: Expected at least 100MB'],
  [{ redis: 'localhost:6379' }, '--redis: Expected an address'],
  [{ host: '0.0.0.0' }, 'needs --cert and --key, or --behind-proxy'],
  [{ host: '127.0.0.1.example.org' }, 'needs --cert and --key'],
  [{ cert: 'cert.pem' }, '--cert and --key go together'],
  [{ behindProxy: true }, 'Set --public-url'],
  [{ publicUrl: 'http://pdf.example.org' }, '--public-url: Expected an https:// address'],
  [{ publicUrl: 'https://example.org/pdf' }, 'with no path'],
  [{ jobs: '0' }, '--jobs 0 needs --redis'],
])('%o is refused', (options, message) => {
  expect(() => parseSettings(ServerSettings, { ...defaults, ...options })).toThrow(message);
});
