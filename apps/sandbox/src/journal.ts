import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Journal<Entry> {
  /** What earlier runs wrote, oldest first. */
  past: Entry[];
  append(...entries: Entry[]): void;
}

/** A torn line was never acknowledged, so nothing is lost with it. */
function readLine<Entry>(line: string): Entry[] {
  try {
    return [JSON.parse(line)];
  } catch {
    return [];
  }
}

/** Keeps a stand-in's state across restarts, a JSON line per change. Without a folder it keeps nothing. */
export function openJournal<Entry>(folder: string | undefined, name: string): Journal<Entry> {
  if (!folder) return { past: [], append: () => undefined };
  const file = join(folder, `${name}.jsonl`);
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return {
    past: text.split('\n').flatMap(readLine<Entry>),
    // The newline comes first, so that a line torn by a crash or a full disk spoils no later one.
    append: (...entries) =>
      appendFileSync(file, entries.map((entry) => `\n${JSON.stringify(entry)}`).join('') + '\n'),
  };
}
