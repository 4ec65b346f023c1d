import type { Handlers } from '#contract/channel';
import type { engineMethods } from '#contract/workbench/engine-methods';
import { compressHandlers } from './compress';
import type { EngineContext } from './host/engine-context';
import { imageHandlers } from './images';

export const engineHandlers: Handlers<typeof engineMethods, EngineContext> = {
  ...compressHandlers,
  ...imageHandlers,
};
