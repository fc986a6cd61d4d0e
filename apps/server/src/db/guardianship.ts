import { Relation, seesRecords } from '@portal/contract';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { associations, users } from './tables';

/** A condition on the query's `associations` row: the guardianship has not ended at that moment. */
export function guardianshipHolds(at: SQLWrapper | Date): SQL {
  return sql`(${associations.endsAt} is null or ${associations.endsAt} > ${at})`;
}

/** A condition on the query's `associations` row: this guardian may see records and consents. */
export const guardianSeesRecords: SQL = inArray(
  associations.relation,
  Relation.options.filter(seesRecords),
);

/**
 * SQL for `any(…)` over the ids of a person and of each guardian who passes the filter. Use it as
 * `column = …`.
 */
export function personAndGuardians(personId: SQL, guardianFilter: SQL): SQL {
  return sql`any(${personId} || array(
    select ${associations.guardianPersonId} from ${associations}
    where ${associations.personId} = ${personId} and ${guardianFilter}))`;
}

/** Whether an account is that of this person or of one of their guardians. */
export function isAccountActingFor(userId: SQLWrapper, personId: string): SQL {
  const people = personAndGuardians(sql`${personId}::text`, sql`true`);
  return sql`${userId} in (select ${users.id} from ${users} where ${users.personId} = ${people})`;
}
