import { createPageReader } from '#engine/ocr/page-reader';
import { nodeHost } from './node-host';

export default createPageReader(nodeHost.loadAsset);
