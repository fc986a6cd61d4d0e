import { z } from 'zod';
import { after, DAY_MS, dayOf, type Moment } from './time';

/** The parts of a record that are shared separately, in the order in which screens list them. */
export const RecordPart = z.enum(['allergies', 'diagnoses', 'recentVisits', 'complaint']);
export type RecordPart = z.infer<typeof RecordPart>;

export const ALL_PARTS: RecordPart[] = RecordPart.options;

/** How much of a record a grant, a visit's sharing or a decision covers. */
export interface Scope {
  parts: RecordPart[];
  includePrivate: boolean;
}

/** What a visit gives its doctor unless the patient chooses otherwise. */
export const USUAL_SCOPE: Scope = { parts: ALL_PARTS, includePrivate: false };
export const EMPTY_SCOPE: Scope = { parts: [], includePrivate: false };

/** Only diagnoses and past visits can be private. */
export function canHoldPrivate(parts: RecordPart[]): boolean {
  return parts.includes('diagnoses') || parts.includes('recentVisits');
}

/** A scope in its one spelling: each part once, in the usual order. */
export function scopeOf(parts: RecordPart[], includePrivate: boolean): Scope {
  return {
    parts: ALL_PARTS.filter((part) => parts.includes(part)),
    includePrivate: includePrivate && canHoldPrivate(parts),
  };
}

export function intersectScopes(one: Scope, other: Scope): Scope {
  const parts = one.parts.filter((part) => other.parts.includes(part));
  return scopeOf(parts, one.includePrivate && other.includePrivate);
}

export function uniteScopes(scopes: Scope[]): Scope {
  const parts = scopes.flatMap((scope) => scope.parts);
  const includePrivate = scopes.some((scope) => scope.includePrivate);
  return scopeOf(parts, includePrivate);
}

/** Whether `one` shows anything that `other` does not. */
export function showsMore(one: Scope, other: Scope): boolean {
  return (
    one.parts.some((part) => !other.parts.includes(part)) ||
    (one.includePrivate && !other.includePrivate)
  );
}

export function isSameScope(one: Scope, other: Scope): boolean {
  return !showsMore(one, other) && !showsMore(other, one);
}

/** A grant: its scope, and its last day or null for no end. */
export interface GrantTerms extends Scope {
  until: string | null;
}

/** Whether `one` shows anything that `other` does not, or lasts longer. */
export function grantsMore(one: GrantTerms, other: GrantTerms): boolean {
  const outlasts = other.until !== null && (one.until === null || one.until > other.until);
  return outlasts || showsMore(one, other);
}

/** Whether a change of a live grant takes something away and adds nothing. */
export function onlyNarrows(before: GrantTerms, after: GrantTerms): boolean {
  return grantsMore(before, after) && !grantsMore(after, before);
}

/** How long after its end a visit by itself gives its doctor access to the record. */
export const ACCESS_AFTER_VISIT_MS = DAY_MS;

export function visitAccessEnd(visit: { end: Moment }): Date {
  return after(visit.end, ACCESS_AFTER_VISIT_MS);
}

/** The last day on which a visit's sharing gives access by itself. */
export function lastSharingDay(visit: { end: Moment }): string {
  return dayOf(after(visitAccessEnd(visit), -1));
}
