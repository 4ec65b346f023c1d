import source from 'worker:./ocr-worker';
import { proxy, type Remote, wrap } from 'comlink';
import PQueue from 'p-queue';
import type { EngineAsset, Host } from '#engine/host';
import { startWorker } from '../../bridge/start-worker';
import type { OcrService } from './ocr-worker';

/** A page is cut into at most this many bands. */
const MAX_THREADS = 4;

/** Workers of the engine's worker. The app cancels by ending that one, and these end with it. */
export function ocrWorkers(loadAsset: Host['loadAsset']): Host['ocr'] {
  const turns = new PQueue({ concurrency: Math.min(MAX_THREADS, navigator.hardwareConcurrency) });
  const idle: Remote<OcrService>[] = [];
  const assets = new Map<EngineAsset, Promise<Uint8Array>>();

  /** Each crosses the bridge once, however many workers there are. */
  function sharedAsset(name: EngineAsset): Promise<Uint8Array> {
    const asset = assets.get(name) ?? loadAsset(name);
    assets.set(name, asset);
    return asset;
  }

  return {
    // A phone has the memory for the bands of one page, but not for several whole pages.
    concurrency: 1,
    run: (request) =>
      turns.add(
        async () => {
          let service = idle.pop();
          if (!service) {
            service = wrap<OcrService>(startWorker(source));
            await service.start(proxy(sharedAsset));
          }
          const lines = await service.read(request);
          idle.push(service);
          return lines;
        },
        { throwOnTimeout: true },
      ),
  };
}
