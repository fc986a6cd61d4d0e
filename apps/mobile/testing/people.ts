import type { Me, Person } from '@portal/contract';

/** 10:00 on Wednesday 6 January in Yerevan. Every test starts at this time. */
export const NOW = '2027-01-06T06:00:00.000Z';

export const anahit: Person = {
  id: 'person-anahit',
  nationalId: '5503850011',
  firstName: 'Anahit',
  lastName: 'Sargsyan',
  birthDate: '1985-03-05',
  sex: 'female',
  address: '1 Example Street, Yerevan',
  enrolledPhysicianId: 'doctor-lilit',
};

export const davit: Person = {
  ...anahit,
  id: 'person-davit',
  nationalId: '2026190022',
  firstName: 'Davit',
  birthDate: '2019-06-10',
  sex: 'male',
};

export const unidentifiedMe: Me = {
  id: 'user-anahit',
  phone: '+37491234567',
  role: 'patient',
  identified: false,
  personId: null,
  pushToken: null,
  deletionRequestedAt: null,
  now: NOW,
  person: null,
  associations: [],
  doctor: null,
  emergencyNumber: '103',
};

export const patientMe: Me = {
  ...unidentifiedMe,
  identified: true,
  personId: anahit.id,
  person: anahit,
};

export const guardianMe: Me = {
  ...patientMe,
  associations: [{ relation: 'child', person: davit }],
};

export const doctorMe: Me = {
  ...unidentifiedMe,
  id: 'user-aram',
  phone: '+37493000111',
  role: 'doctor',
  identified: true,
  doctor: {
    id: 'doctor-aram',
    name: 'Aram Petrosyan',
    specialty: 'Cardiology',
    specialtyCode: null,
    facilityId: 'facility-heart',
  },
};
