import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const STOP_DEADLINE_MS = 30_000;

/** The web build that ships beside the server's. */
export function builtWebApp(): string | undefined {
  const folder = fileURLToPath(new URL('../web', import.meta.url));
  return existsSync(folder) ? folder : undefined;
}

/** Lets work in progress finish on Ctrl-C or a supervisor's signal, within a deadline. */
export function stopOnSignal(signals: NodeJS.Signals[], stop: () => Promise<void>): void {
  let stopping = false;
  for (const signal of signals) {
    process.on(signal, () => {
      // Under npm, one Ctrl-C arrives twice.
      if (stopping) return;
      stopping = true;
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
      void stop().then(() => process.exit(0));
    });
  }
}
