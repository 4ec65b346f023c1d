import { nodeHost } from '#server/node-host/node-host';

export function testTask(signal = new AbortController().signal) {
  return { host: nodeHost, signal, progress: () => undefined };
}
