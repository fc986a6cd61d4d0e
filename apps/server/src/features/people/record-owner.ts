import type { RecordOwner } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';

/** Whose record to read for this person, after any merges. */
export function recordOwner(context: Context, personId: string): Promise<RecordOwner> {
  return context.ehealth.resolveOwner(personId);
}
