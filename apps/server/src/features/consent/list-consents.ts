import type { AccessRequest, Consent, ConsentKey, ConsentList } from '@portal/contract';
import type { Db } from '../../db/database';
import { isAnswered } from './access-requests';
import { granteeKey } from './choices';
import { decide, isOver } from './decide';
import { granteeOf, type Grantee } from './grantees';
import type { Reader } from './present-access';
import { presentConsent } from './present-consent';
import { loadStanding, type Standing } from './standing';

export async function listConsents(db: Db, personId: string, reader: Reader): Promise<ConsentList> {
  const standing = await loadStanding(db, personId);
  const items = listedGrantees(standing)
    .map((grantee) => presentConsent(standing, grantee, reader))
    .filter(({ reason }) => reason !== 'none')
    .sort(inReadingOrder);
  return {
    items,
    next: null,
    requests: waitingRequests(standing, reader),
    everybodyRefusedAt: standing.choices.refusedAt('everybody', '')?.toISOString() ?? null,
  };
}

export async function readConsent(db: Db, key: ConsentKey, reader: Reader): Promise<Consent> {
  const about = granteeOf(key);
  const standing = await loadStanding(db, key.personId, { about });
  return presentConsent(standing, standing.grantee(about), reader);
}

/** Whoever was chosen or refused, has a current visit, or can read through an older one. */
function listedGrantees({ entries, refused, visits, choices, now }: Standing): Grantee[] {
  const chosen = entries.filter(({ state }) => state !== 'withdrawn').map(({ grantee }) => grantee);
  const treating = visits
    .filter((visit) => !isOver(visit, now) || decide(visit, choices, now).allowed)
    .map(({ doctor }) => doctor);
  const all = [...chosen, ...refused, ...treating];
  return [...new Map(all.map((one) => [granteeKey(one.type, one.id), one])).values()];
}

function waitingRequests(standing: Standing, reader: Reader): AccessRequest[] {
  const { visits, choices, now } = standing;
  return visits
    .filter(({ requestStatus }) => requestStatus === 'open')
    .filter((visit) => !isOver(visit, now) && !isAnswered(visit, choices, now))
    .map(({ id, start, end, requested, doctor }) => ({
      visitId: id,
      start: start.toISOString(),
      end: end.toISOString(),
      parts: requested ?? [],
      consent: presentConsent(standing, doctor, reader),
    }));
}

const byName = new Intl.Collator();

/** Those with access first; among them, doctors and then facilities, by name. */
function inReadingOrder(one: Consent, other: Consent): number {
  return (
    Number(other.access) - Number(one.access) ||
    byName.compare(one.granteeType, other.granteeType) ||
    byName.compare(one.name, other.name)
  );
}
