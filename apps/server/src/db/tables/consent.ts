import type { GranteeType } from '@portal/contract';
import { boolean, date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { persons } from './people';

export const consents = pgTable(
  'consents',
  {
    personId: text()
      .notNull()
      .references(() => persons.id),
    granteeType: text().$type<GranteeType>().notNull(),
    granteeId: text().notNull(),
    granted: boolean().notNull(),
    until: date(),
    version: integer().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.granteeType, table.granteeId] })],
);
