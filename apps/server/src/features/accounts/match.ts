import type { Person } from '@portal/contract';
import type { NationalDoctor, NationalFacility, NationalPerson } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { type NationalReading } from '../people';

export interface Claim {
  nationalId: string;
  birthDate: string;
  /** Verified by a code. */
  phone: string;
}

export type Match =
  | {
      role: 'doctor';
      person: Person & Pick<NationalPerson, 'formerIds'>;
      doctor: NationalDoctor;
      facility: NationalFacility;
      dependantIds: string[];
    }
  | ({ role: 'patient'; byPhone: boolean } & NationalReading);

function doctorAsPerson({ id, name }: NationalDoctor, { nationalId, birthDate }: Claim): Person {
  const [firstName = '', ...rest] = name.split(' ');
  const unrecorded = { sex: 'unknown', address: '', enrolledPhysicianId: null } as const;
  return { id, nationalId, birthDate, firstName, lastName: rest.join(' '), ...unrecorded };
}

/**
 * Who the national system says the claimant is. An ID spells out its holder's birth date, so the
 * phone is part of the match. Every mismatch makes the same calls.
 */
export async function matchClaim(
  { ehealth, settings }: Context,
  claim: Claim,
): Promise<Match | null> {
  const askedAt = new Date();
  const [person, practitioner] = await Promise.all([
    ehealth.findPerson(claim.nationalId),
    ehealth.findPractitioner(claim.nationalId),
  ]);

  if (practitioner?.doctor.active && practitioner.doctor.phones.includes(claim.phone)) {
    const { doctor, facility, birthDate } = practitioner;
    if ((birthDate ?? person?.birthDate) !== claim.birthDate) return null;
    // A doctor's ID is not stored, so whom they act for can be asked only now.
    const dependantIds = await ehealth.readDependantIds(claim.nationalId);
    return {
      role: 'doctor',
      person: person ?? { ...doctorAsPerson(doctor, claim), formerIds: [] },
      doctor,
      facility,
      dependantIds,
    };
  }

  if (!person?.active || person.birthDate !== claim.birthDate) return null;
  const byPhone = person.phones.includes(claim.phone);
  if (!byPhone && (person.phones.length > 0 || !settings.identifyWithoutPhone)) return null;
  const associations = await ehealth.readAssociations(claim.nationalId);
  return { role: 'patient', byPhone, person, associations, askedAt };
}
