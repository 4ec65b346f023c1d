import { createLineReader } from '#engine/ocr/line-reader';
import { nodeHost } from './node-host';

export default createLineReader(nodeHost.loadAsset);
