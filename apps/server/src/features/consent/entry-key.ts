import type { ConsentKey } from '@portal/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { consents } from '../../db/tables';

/** Drops the rest of a row, since a job's payload holds ids only. */
export function keyOf({ personId, granteeType, granteeId }: ConsentKey): ConsentKey {
  return { personId, granteeType, granteeId };
}

export function hasKey(key: ConsentKey): SQL | undefined {
  return and(
    eq(consents.personId, key.personId),
    eq(consents.granteeType, key.granteeType),
    eq(consents.granteeId, key.granteeId),
  );
}
