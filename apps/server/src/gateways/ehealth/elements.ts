import type { CodeableConcept, ContactPoint, Period, Reference } from '@medplum/fhirtypes';
import { addToDay, dayOf, NationalRef, normalizePhone, startOfDay } from '@portal/contract';
import { z } from 'zod';

const MAX_TEXT_LENGTH = 300;

/** One line that PostgreSQL can store and index; empty for anything but a string. */
export function text(value: unknown): string {
  if (typeof value !== 'string') return '';
  return value
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function joined(parts: unknown[], separator: string): string {
  return parts.map(text).filter(Boolean).join(separator);
}

export function codesOf(concepts: (CodeableConcept | undefined)[] = [], system?: string): string[] {
  return concepts
    .flatMap((concept) => concept?.coding ?? [])
    .filter((coding) => !system || coding.system === system)
    .map((coding) => text(coding.code))
    .filter(Boolean);
}

export function wordsOf(concept: CodeableConcept | undefined): string {
  const displays = concept?.coding?.map((coding) => coding.display) ?? [];
  return [concept?.text, ...displays, ...codesOf([concept])].map(text).find(Boolean) ?? '';
}

/** The first name in `table` that lists one of `codes`. */
export function nameOfCode<Name extends string>(
  table: Record<Name, readonly string[]>,
  codes: string[],
): Name | undefined {
  const names = Object.keys(table) as Name[];
  return names.find((name) => table[name].some((code) => codes.includes(code)));
}

/**
 * The id in a relative, absolute or versioned reference to a resource of this type, on any server.
 * To look the resource up, use `FhirClient.localIdIn`.
 */
export function idIn(reference: Reference | undefined, type: string): string | null {
  const path = text(reference?.reference).replace(/\/_history\/[^/]+$/, '');
  const [foundType, id] = path.split('/').slice(-2);
  return foundType === type ? (NationalRef.safeParse(id).data ?? null) : null;
}

const Instant = z.iso.datetime({ offset: true });

/** An instant in UTC, or a date with the precision it was recorded in; null for anything else. */
export function recordedTime(value: unknown): string | null {
  const written = text(value);
  if (Instant.safeParse(written).success) return new Date(written).toISOString();
  const isDate = /^\d{4}(-\d\d){0,2}$/.test(written);
  return isDate && z.iso.date().safeParse(firstDay(written)).success ? written : null;
}

/** The same, with an instant reduced to its day in Yerevan. */
export function recordedDate(value: unknown): string | null {
  const time = recordedTime(value);
  return time?.includes('T') ? dayOf(time) : time;
}

export function instantOf(value: unknown): Date | null {
  const time = recordedTime(value);
  return time?.includes('T') ? new Date(time) : null;
}

/** The first day of a date that may be only a year or a month. */
export function firstDay(date: string): string {
  return `${date}-01-01`.slice(0, 10);
}

/** The first instant of a recorded time. */
export function startOf(time: string): Date {
  return time.includes('T') ? new Date(time) : startOfDay(firstDay(time));
}

/** The first instant after it: a date includes its whole day, month or year. */
function endOf(time: string): Date {
  if (time.includes('T')) return new Date(time);
  const unit = (['year', 'month', 'day'] as const)[time.split('-').length - 1] ?? 'day';
  return startOfDay(addToDay(firstDay(time), 1, unit));
}

export function periodEnd(period: Period | undefined): Date | null {
  const end = recordedTime(period?.end);
  return end ? endOf(end) : null;
}

/** A limit that cannot be read counts against the period, since periods here grant rights. */
export function isCurrent(period: Period | undefined): boolean {
  const now = new Date();
  const start = recordedTime(period?.start);
  const end = periodEnd(period);
  const begun = period?.start === undefined || (start !== null && startOf(start) <= now);
  return begun && (period?.end === undefined || (end !== null && now < end));
}

/** FHIR takes a missing `active` as true. */
export function isActive(resource: { active?: boolean }): boolean {
  return resource.active === undefined || resource.active === true;
}

export function mobileNumbers(contacts: ContactPoint[] = []): string[] {
  const numbers = contacts
    .filter(({ system }) => system === 'phone' || system === 'sms')
    .filter(({ use, period }) => use !== 'old' && isCurrent(period))
    .flatMap(({ value }) => normalizePhone(text(value)) ?? []);
  return [...new Set(numbers)];
}

/** Of several names or addresses, the one in force with the preferred use, or else any in force. */
export function preferred<Item extends { use?: string; period?: Period }>(
  items: Item[] = [],
  use: Item['use'],
): Item | undefined {
  const inForce = items.filter((item) => item.use !== 'old' && isCurrent(item.period));
  return inForce.find((item) => item.use === use) ?? inForce[0] ?? items[0];
}

/** For sorting by recorded time, with the undated last. */
export function newestFirst(a: string | null, b: string | null): number {
  return (b ?? '').localeCompare(a ?? '');
}
