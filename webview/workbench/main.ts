import engineSource from 'worker:./engine-worker';
import { createChannel } from '#contract/channel';
import { fileAccessMethods } from '#contract/file-access';
import { LANE_FAILED, LANE_STOP, type Lane, onLane, splitLane } from '#contract/workbench/lanes';
import { pageMethods } from '#contract/workbench/pages';
import type { CallApp } from '../bridge/app-files';
import { startWorker } from '../bridge/start-worker';
import { listenToApp, sendToApp } from '../bridge/transport';
import { createPageHandlers } from './pages';

const callApp: CallApp = (...call) => pages.call(...call);
const pages = createChannel({
  local: pageMethods,
  remote: fileAccessMethods,
  handlers: createPageHandlers(callApp),
  send: (text) => sendToApp(onLane('pages', text)),
});

const workers = new Map<Lane, Worker>();

function workerFor(lane: Lane): Worker {
  const running = workers.get(lane);
  if (running) return running;
  const worker = startWorker(engineSource);
  worker.onmessage = ({ data }) => sendToApp(onLane(lane, data));
  worker.onerror = () => sendToApp(onLane(lane, LANE_FAILED));
  workers.set(lane, worker);
  return worker;
}

function stop(lane: Lane): void {
  const worker = workers.get(lane);
  if (worker) {
    worker.onmessage = null;
    worker.terminate();
  }
  workers.delete(lane);
}

listenToApp((message) => {
  const [lane, text] = splitLane(message);
  if (lane === 'pages') pages.receive(text);
  else if (text === LANE_STOP) stop(lane);
  else workerFor(lane).postMessage(text);
});
