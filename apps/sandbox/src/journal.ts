import { appendFileSync, existsSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

export interface Journal<Entry> {
  /** What earlier runs wrote, oldest first. */
  past: Entry[];
  append(...entries: Entry[]): void;
}

/** Keeps a stand-in's state across restarts, a JSON line per change. Without a folder it keeps nothing. */
export function openJournal<Entry>(folder: string | undefined, name: string): Journal<Entry> {
  if (!folder) return { past: [], append: () => undefined };
  const file = join(folder, `${name}.jsonl`);
  const bytes = existsSync(file) ? readFileSync(file) : Buffer.alloc(0);
  // A line cut short by a crash was never acknowledged.
  const whole = bytes.subarray(0, bytes.lastIndexOf('\n') + 1);
  if (whole.length < bytes.length) truncateSync(file, whole.length);
  const lines = whole.toString().split('\n').slice(0, -1);
  return {
    past: lines.map((line): Entry => JSON.parse(line)),
    append: (...entries) =>
      appendFileSync(file, entries.map((entry) => `${JSON.stringify(entry)}\n`).join('')),
  };
}
