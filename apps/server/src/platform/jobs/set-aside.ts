import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { OwedWork } from './owed-work';

/** A row whose work an outside system refused for good. */
export interface SetAside {
  work: string;
  id: string;
  code: string;
}

export async function listSetAside(db: Db, works: OwedWork[]): Promise<SetAside[]> {
  const rows: SetAside[] = [];
  for (const { name, table, columns, only } of works) {
    if (!columns.rejection) continue;
    const found = await db
      .select({ id: sql<string>`${columns.key}`, code: sql<string>`${columns.rejection}` })
      .from(table)
      .where(and(isNotNull(columns.rejection), only));
    rows.push(...found.map((row) => ({ work: name, ...row })));
  }
  return rows;
}

/** Makes one set-aside row due again, or all of them when no id is given. Returns how many. */
export async function retrySetAside(db: Db, works: OwedWork[], id?: string): Promise<number> {
  let count = 0;
  for (const { table, columns, only } of works) {
    if (!columns.rejection) continue;
    const { rowCount } = await db
      .update(table)
      .set({ [columns.dueAt.name]: new Date() })
      .where(and(isNotNull(columns.rejection), only, id ? eq(columns.key, id) : undefined));
    count += rowCount ?? 0;
  }
  return count;
}
