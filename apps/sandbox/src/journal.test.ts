import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openJournal } from './journal';

test.each([
  ['in mid-run, as by a briefly full disk', (journal) => journal.append({ n: 3 }), [1, 3, 4]],
  ['at the end, as by a crash', () => undefined, [1, 4]],
])('a line torn %s spoils no other', (_how, carryOn, kept) => {
  const folder = mkdtempSync(join(tmpdir(), 'portal-journal-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const journal = openJournal(folder, 'test');
  journal.append({ n: 1 });
  appendFileSync(join(folder, 'test.jsonl'), '{"n":');
  carryOn(journal);

  openJournal(folder, 'test').append({ n: 4 });

  expect(openJournal(folder, 'test').past).toEqual(kept.map((n) => ({ n })));
});
