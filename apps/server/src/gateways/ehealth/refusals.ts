import type { Consent, ConsentProvision, ConsentProvisionActor } from '@medplum/fhirtypes';
import type { GranteeType } from '@portal/contract';
import type { FhirClient } from './client';
import { codesOf, idIn, instantOf, periodEnd, recordedTime, startOf } from './elements';
import { isOwnDenial } from './reporting/own-reports';
import { searchRecord } from './search-record';
import type { RecordOwner } from './types';

interface Denied {
  granteeType: GranteeType | 'everybody';
  /** Empty for everybody. */
  granteeId: string;
}

/** One party that a Consent recorded by somebody else denies access to. */
export interface NationalRefusal extends Denied {
  /** Differs for each Consent, and for each version of it. */
  source: string;
  updatedAt: Date | null;
  /** The date that the Consent itself gives, which an edit may leave as it was. */
  madeAt: Date | null;
}

const EVERYBODY: Denied = { granteeType: 'everybody', granteeId: '' };

/** The codes below are from R4's value sets. An unknown code is taken to bear on treatment. */
const OTHER_SCOPES = ['adr', 'research', 'treatment'];
const OTHER_PURPOSES = ['HRESCH', 'CLINTRCH', 'HMARKT', 'HPAYMT', 'HOPERAT', 'PUBHLTH'];
const OTHER_ACTIONS = ['collect', 'correct'];
/** Actors in these roles say whose data is meant, not who may not receive it. */
const SOURCE_ROLES = ['AUT', 'CST', 'INF'];
const NEVER_A_DOCTOR = ['Patient', 'RelatedPerson', 'Device'];
const LIMITS = ['actor', 'class', 'code', 'data', 'dataPeriod', 'securityLabel'] as const;

function areAll(codes: (string | undefined)[], known: string[]): boolean {
  return codes.length > 0 && codes.every((code = '') => known.includes(code));
}

/** A limit that cannot be read leaves the provision in force. */
function canCoverTreatmentNow({ period, purpose = [], action }: ConsentProvision): boolean {
  const now = new Date();
  const [start, end] = [recordedTime(period?.start), periodEnd(period)];
  if ((start && now < startOf(start)) || (end && end <= now)) return false;
  const purposes = purpose.map(({ code }) => code);
  return !areAll(purposes, OTHER_PURPOSES) && !areAll(codesOf(action), OTHER_ACTIONS);
}

function recipientsOf({ actor = [] }: ConsentProvision): ConsentProvisionActor[] {
  return actor.filter(({ role }) => !areAll(codesOf([role]), SOURCE_ROLES));
}

/**
 * The recipients of each denial in a tree of provisions; an empty list is everybody. A nested permit
 * opens nothing, and a denial of some data denies all of it, since we cannot tell which is meant.
 */
function denials(
  provision: ConsentProvision,
  denies: boolean,
  inherited: ConsentProvisionActor[],
): ConsentProvisionActor[][] {
  if (!canCoverTreatmentNow(provision)) return [];
  const named = recipientsOf(provision);
  const recipients = named.length > 0 ? named : inherited;
  if (denies || provision.modifierExtension?.length) return [recipients];
  return (provision.provision ?? []).flatMap((nested) =>
    denials(nested, nested.type !== 'permit', recipients),
  );
}

function denialsOf(consent: Consent): ConsentProvisionActor[][] {
  const { provision = {}, policyRule, modifierExtension = [] } = consent;
  const optsOut = codesOf([policyRule]).some((code) => code.startsWith('OPTOUT'));
  // A permit under an opt-out is an exception to a refusal of everybody.
  if (optsOut && provision.type === 'permit') return [[]];
  // Without a type, a provision is an exception to the policy.
  const excepts = optsOut || LIMITS.some((limit) => provision[limit] !== undefined);
  const denies = provision.type === undefined ? excepts : provision.type !== 'permit';
  return denials(provision, denies || modifierExtension.length > 0, []);
}

export function isOutsideRefusal(consent: Consent, personIds: string[]): boolean {
  const isInForce = consent.status === 'active' && !areAll(codesOf([consent.scope]), OTHER_SCOPES);
  return isInForce && !isOwnDenial(consent, personIds) && denialsOf(consent).length > 0;
}

/** A party that cannot be told apart from any doctor, such as a group, stands for everybody. */
async function deniedParty(client: FhirClient, actor: ConsentProvisionActor): Promise<Denied[]> {
  const { reference } = actor;
  if (NEVER_A_DOCTOR.some((type) => idIn(reference, type))) return [];
  const roleId = client.localIdIn(reference, 'PractitionerRole');
  const role = roleId ? await client.read('PractitionerRole', roleId) : null;
  const doctorId = client.localIdIn(role?.practitioner ?? reference, 'Practitioner');
  if (doctorId) return [{ granteeType: 'doctor', granteeId: doctorId }];
  const facilityId = client.localIdIn(role?.organization ?? reference, 'Organization');
  return [facilityId ? { granteeType: 'facility', granteeId: facilityId } : EVERYBODY];
}

async function refusalsIn(client: FhirClient, consent: Consent): Promise<NationalRefusal[]> {
  const parties = await Promise.all(
    denialsOf(consent).flatMap((recipients) =>
      recipients.length === 0
        ? [Promise.resolve([EVERYBODY])]
        : recipients.map((one) => deniedParty(client, one)),
    ),
  );
  const updatedAt = instantOf(consent.meta?.lastUpdated);
  const source = [consent.id, updatedAt?.getTime() ?? consent.meta?.versionId].join('@');
  const dateTime = recordedTime(consent.dateTime);
  const madeAt = dateTime ? startOf(dateTime) : null;
  return parties.flat().map((party) => ({ ...party, source, updatedAt, madeAt }));
}

/** The refusals in force that were recorded outside the portal, such as at a clinic's desk. */
export async function readRefusals(
  client: FhirClient,
  owner: RecordOwner,
): Promise<NationalRefusal[]> {
  const consents = await searchRecord(client, 'Consent', owner, { status: 'active' });
  const outside = consents.filter((one) => isOutsideRefusal(one, [owner.id, ...owner.formerIds]));
  return (await Promise.all(outside.map((consent) => refusalsIn(client, consent)))).flat();
}
