import { parentPort, workerData } from 'node:worker_threads';
import { EngineError } from '#engine/errors';
import { openDocument } from '#engine/pdfium/open-document';
import { pageServiceOf } from '#engine/read/page-service';
import { diskSource } from './disk-file';
import { nodeHost } from './node-host';
import type { PageCall, PageReply, PageThreadData } from './page-threads';

const { path, name, password } = workerData as PageThreadData;
// Calls wait in the port until the file is open. Heard earlier, none would be answered until all were done.
const document = await openDocument(await diskSource(path, name), nodeHost, password);
const service = pageServiceOf(document, nodeHost.codec);

async function answer(call: PageCall): Promise<PageReply> {
  try {
    return {
      result: await (call.method === 'paint' ? service.paint(...call.args) : service.readPage(...call.args)),
    };
  } catch (error) {
    return error instanceof EngineError ? { code: error.code, reason: error.reason } : { error };
  }
}

parentPort?.on('message', async ([id, call]: [number, PageCall]) =>
  parentPort?.postMessage([id, await answer(call)]),
);
