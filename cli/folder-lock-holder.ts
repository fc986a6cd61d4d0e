// A thread of its own: the demo moves the main thread's clock, and a lock stamped with a future
// time would outlive a crash by as long.
import { join } from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import lockfile from 'proper-lockfile';

const STALE_MS = 5000;
const RETRY_MS = 500;

const folder: string = workerData;
const release = await lockfile.lock(folder, {
  lockfilePath: join(folder, 'in-use'),
  stale: STALE_MS,
  update: 1000,
  // Long enough for the lock of a process that was killed to go stale.
  retries: { retries: STALE_MS / RETRY_MS + 4, factor: 1, minTimeout: RETRY_MS },
});
parentPort?.postMessage('locked');
parentPort?.once('message', () => void release().finally(() => parentPort?.close()));
