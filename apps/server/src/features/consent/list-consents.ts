import { type Consent, type ConsentList } from '@portal/contract';
import type { Db } from '../../db/database';
import { decide, findEntry } from './decide';
import { presentConsent } from './present-consent';
import { loadStanding } from './standing';

export async function listConsents(db: Db, personId: string): Promise<ConsentList> {
  const standing = await loadStanding(db, personId);
  const { entries, visits, now } = standing;
  const chosen = entries.filter(({ state }) => state !== 'withdrawn').map(({ grantee }) => grantee);
  const treating = new Map(
    visits
      .filter(({ doctorId }) => !findEntry(entries, 'doctor', doctorId))
      .map(({ doctor }) => [doctor.id, doctor]),
  );
  const items = [...chosen, ...treating.values()]
    .map((grantee) => presentConsent(standing, grantee))
    .filter(({ reason }) => reason !== 'none')
    .sort(inReadingOrder);
  const requests = visits
    .filter((visit) => visit.requested && !decide(visit, entries, now).allowed)
    .map(({ id, start, doctor }) => ({
      visitId: id,
      start: start.toISOString(),
      consent: presentConsent(standing, doctor),
    }));
  return { items, next: null, requests };
}

/** Those with access first; among them, doctors and then facilities, by name. */
function inReadingOrder(one: Consent, other: Consent): number {
  return (
    Number(other.access) - Number(one.access) ||
    one.granteeType.localeCompare(other.granteeType) ||
    one.name.localeCompare(other.name)
  );
}
