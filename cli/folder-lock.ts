import { StartupProblem } from '@portal/server/platform/config/startup-problem';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

/** Two processes can open one embedded database without an error, and one's writes then vanish. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const holder = new Worker(new URL('folder-lock-holder.js', import.meta.url), {
      workerData: folder,
    });
    await once(holder, 'message');
    return async () => {
      holder.postMessage('release');
      await once(holder, 'exit');
    };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause =
      code === 'ELOCKED' ? 'is already in use by another demo' : `cannot be used (${code})`;
    throw new StartupProblem(`The data folder ${folder} ${cause}. Choose another with --data.`);
  }
}
