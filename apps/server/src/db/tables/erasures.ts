import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owedIndex } from './owed';

/** An erasure that is still to be done. It outlasts the account's link, and the account itself. */
export const erasures = pgTable(
  'erasures',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The account that asked. Null for a dependant whose erasure waits for a visit to end. */
    userId: uuid(),
    /** Null for a doctor's account. */
    personId: text(),
    requestedAt: instant().notNull(),
    dueAt: instant(),
    dueLease: instant(),
    dueFailures: integer().notNull().default(0),
  },
  (table) => [
    owedIndex('erasures_due', table.dueAt, table.dueLease),
    index().on(table.userId),
    index().on(table.personId),
  ],
);
export type ErasureRow = typeof erasures.$inferSelect;
