import type { CovidTest, Relation } from '@portal/contract';

export const SYSTEM = {
  loinc: 'http://loinc.org',
  snomed: 'http://snomed.info/sct',
  cvx: 'http://hl7.org/fhir/sid/cvx',
  icd10: 'http://hl7.org/fhir/sid/icd-10',
  roleCode: 'http://terminology.hl7.org/CodeSystem/v3-RoleCode',
  actCode: 'http://terminology.hl7.org/CodeSystem/v3-ActCode',
  actReason: 'http://terminology.hl7.org/CodeSystem/v3-ActReason',
  serviceType: 'urn:national-patient-health:service-type',
} as const;

/** What R4 has no element for. */
export const EXTENSION = {
  price: 'urn:national-patient-health:price',
  paymentState: 'urn:national-patient-health:payment-state',
  appointment: 'urn:national-patient-health:appointment',
} as const;

/** Being related gives no right by itself: only these roles do, the widest first. */
export const GUARDIAN_ROLES = {
  ward: ['GUARD'],
  child: ['PRN', 'MTH', 'NMTH', 'FTH', 'NFTH'],
  other: ['RESPRSN', 'POWATT', 'HPOWATT'],
} as const satisfies Record<Relation, string[]>;

/** LOINC. Antibody tests say nothing about a current infection and are left out. */
export const COVID_TESTS = {
  // prettier-ignore
  pcr: [
    '94500-6', '94309-2', '94531-1', '94306-8', '94316-7', '94533-7',
    '94534-5', '94559-2', '94565-9', '94759-8', '94845-5', '95406-5',
  ],
  antigen: ['94558-4', '95209-3', '96119-3', '97097-0'],
} as const satisfies Record<CovidTest['type'], string[]>;

/** SNOMED CT. */
export const COVID_RESULTS = {
  positive: ['260373001', '10828004'],
  negative: ['260415000', '260385009'],
  inconclusive: ['419984006', '82334004'],
} as const;

/** The CVX codes of COVID-19 vaccines; those from 500 are products not licensed in the US. */
export const COVID_VACCINE = /^(20[78]|21[0-37-9]|22[17-9]|230|30[0-289]|31[0-3]|5[01]\d|52[01])$/;

/** LOINC's immunization summary report: the document whose text is the certificate's QR code. */
export const CERTIFICATE_DOCUMENT = '82593-5';
export const TEST_DATA_LABEL = 'HTEST';
