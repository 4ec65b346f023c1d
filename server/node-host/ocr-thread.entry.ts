import { createLineReader } from '#engine/ocr/line-reader';
import type { OcrLine, OcrRequest } from '#engine/ocr/ocr-page';
import { nodeHost } from './node-host';
import { replyWith, type ThreadReply } from './thread-reply';

const readLines = createLineReader(nodeHost.loadAsset);

export default (request: OcrRequest): Promise<ThreadReply<OcrLine[]>> => replyWith(readLines(request));
