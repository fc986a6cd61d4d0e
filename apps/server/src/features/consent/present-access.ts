import { after, dayOf, scopeOf, type Scope, type VisitAccess } from '@portal/contract';
import type { Decision } from './decide';

/** Who is told about a record's access. A guardian learns nothing of private entries. */
export type Reader = 'patient' | 'guardian';

export function readerOf(caller: { personId: string | null }, personId: string): Reader {
  return caller.personId === personId ? 'patient' : 'guardian';
}

/** A scope as this reader may see it, and may choose it. */
export function scopeFor(reader: Reader, { parts, includePrivate }: Scope): Scope {
  return scopeOf(parts, includePrivate && reader === 'patient');
}

export function presentAccess(decision: Decision, reader: Reader): VisitAccess {
  const { allowed, reason, endsAt } = decision;
  const lastDay = endsAt && dayOf(after(endsAt, -1));
  return { allowed, reason, lastDay, ...scopeFor(reader, decision) };
}
