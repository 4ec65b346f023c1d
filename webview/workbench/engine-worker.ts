import { type CallContext, createChannel, type Handlers } from '#contract/channel';
import { fileAccessMethods } from '#contract/file-access';
import { engineMethods } from '#contract/workbench/engine-methods';
import type { CallApp } from '../bridge/app-files';
import { engineHandlers } from './engine-handlers';
import { createEngineContext, type EngineContext } from './host/engine-context';
import { createWorkbenchHost } from './host/workbench-host';

type AnyHandler = (params: never, context: EngineContext) => unknown;

const callApp: CallApp = (...call) => channel.call(...call);
const host = createWorkbenchHost(callApp);

const handlers = Object.fromEntries(
  Object.entries<AnyHandler>(engineHandlers).map(([name, handler]) => [
    name,
    (params: never, context: CallContext) =>
      handler(params, createEngineContext(callApp, { ...context, host })),
  ]),
) as unknown as Handlers<typeof engineMethods>;

const channel = createChannel({
  local: engineMethods,
  remote: fileAccessMethods,
  handlers,
  send: (text) => postMessage(text),
});
addEventListener('message', ({ data }) => channel.receive(data));
