import type {
  CodeableConcept,
  HumanName,
  Practitioner,
  PractitionerRole,
} from '@medplum/fhirtypes';
import type { FhirClient, Stored } from '../client';
import { SYSTEM } from '../codes';
import {
  codesOf,
  isCurrent,
  joined,
  mobileNumbers,
  periodEnd,
  preferred,
  recordedTime,
  startOf,
  text,
  wordsOf,
} from '../elements';
import { standingOf } from './standing';
import { translatedTexts, translationsOf } from './translations';
import type { DoctorDetails, NationalPost, Standing } from './types';

const LANGUAGE_TAGS = 'urn:ietf:bcp:47';
const PRESENT_NAMES: HumanName['use'][] = [undefined, 'official', 'usual'];

function nameOf(name: HumanName | undefined): string {
  return text(name?.text) || joined([name?.prefix?.[0], name?.given?.[0], name?.family], ' ');
}

function languageOf(language: CodeableConcept): string {
  const [tag = ''] = codesOf([language], LANGUAGE_TAGS);
  return /^[a-z]{2,3}(?=-|$)/.exec(tag.toLowerCase())?.[0] ?? wordsOf(language);
}

function distinct(texts: string[]): string[] {
  return [...new Set(texts)].filter(Boolean);
}

export function toDetails(practitioner: Practitioner): DoctorDetails {
  const main = preferred(practitioner.name, 'official');
  const name = nameOf(main);
  const otherNames = (practitioner.name ?? [])
    .filter(({ use, period }) => PRESENT_NAMES.includes(use) && isCurrent(period))
    .map(nameOf);
  const qualifications = (practitioner.qualification ?? [])
    .filter(({ period }) => isCurrent(period))
    .map(({ code }) => code);
  return {
    name,
    languages: distinct((practitioner.communication ?? []).map(languageOf)),
    qualifications: distinct(qualifications.map(wordsOf)),
    translations: Object.assign(
      translationsOf(name, [...translatedTexts(main, 'text'), ...otherNames]),
      ...qualifications.map((code) => translationsOf(wordsOf(code), translatedTexts(code, 'text'))),
    ),
  };
}

/** Null for a period with a limit that cannot be read, or that ends before it begins. */
function limitsOf({ period }: PractitionerRole): Pick<NationalPost, 'startsAt' | 'endsAt'> | null {
  const start = recordedTime(period?.start);
  const [startsAt, endsAt] = [start ? startOf(start) : null, periodEnd(period)];
  const isSound =
    (period === undefined || typeof period === 'object') &&
    (period?.start === undefined || startsAt) &&
    (period?.end === undefined || endsAt) &&
    !(startsAt && endsAt && endsAt < startsAt);
  return isSound ? { startsAt, endsAt } : null;
}

export function toPost(
  client: FhirClient,
  role: Stored<'PractitionerRole'>,
  practitioner: Practitioner,
): NationalPost | null {
  const facilityId = client.localIdIn(role.organization, 'Organization');
  if (!facilityId) return null;
  const limits = limitsOf(role);
  const standings: Standing[] = [standingOf(practitioner), standingOf(role)];
  if (!limits) standings.push('unclear');
  const contacts = [...(practitioner.telecom ?? []), ...(role.telecom ?? [])];
  return {
    id: role.id,
    facilityId,
    specialty: wordsOf(role.specialty?.[0]),
    specialtyCode: codesOf([role.specialty?.[0]], SYSTEM.snomed)[0] ?? null,
    standing: (['closed', 'unclear'] as const).find((it) => standings.includes(it)) ?? 'active',
    ...(limits ?? { startsAt: null, endsAt: null }),
    phones: mobileNumbers(contacts.filter(({ use = 'work' }) => use === 'work')),
  };
}
