import { workerData } from 'piscina';
import { EngineError } from '#engine/errors';
import { openDocument } from '#engine/pdf/open-document';
import { type PageService, pageServiceOf } from '#engine/pdf/page-service';
import { diskSource } from './disk-file';
import { nodeHost } from './node-host';
import type { PageCall, PageReply, PageThreadData } from './page-threads';

const { path, name, password } = workerData as PageThreadData;
let opening: Promise<PageService> | undefined;

async function open(): Promise<PageService> {
  return pageServiceOf(await openDocument(await diskSource(path, name), nodeHost, password), nodeHost.codec);
}

export default async function answer(call: PageCall): Promise<PageReply<unknown>> {
  try {
    opening ??= open();
    const service = await opening;
    return {
      result: await (call.method === 'paint' ? service.paint(...call.args) : service.readPage(...call.args)),
    };
  } catch (error) {
    if (error instanceof EngineError) return { code: error.code, reason: error.reason };
    throw error;
  }
}
