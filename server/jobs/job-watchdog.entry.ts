import { workerData } from 'node:worker_threads';

const CHECK_EVERY_MS = 50;
const { memoryBytes, parentPid } = workerData as { memoryBytes: number; parentPid: number };

// A thread, since the job's own may never yield; and resident size, since V8's limits leave out
// WebAssembly, buffers and libvips.
setInterval(() => {
  if (process.memoryUsage.rss() > memoryBytes || process.ppid !== parentPid) {
    process.kill(process.pid, 'SIGKILL');
  }
}, CHECK_EVERY_MS);
