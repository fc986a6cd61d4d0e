import type { CovidTest, Relation } from '@portal/contract';

/** Where HL7's own code systems stand. */
export const TERMINOLOGY = 'http://terminology.hl7.org/CodeSystem';

export const SYSTEM = {
  loinc: 'http://loinc.org',
  snomed: 'http://snomed.info/sct',
  cvx: 'http://hl7.org/fhir/sid/cvx',
  icd10: 'http://hl7.org/fhir/sid/icd-10',
  roleCode: `${TERMINOLOGY}/v3-RoleCode`,
  actCode: `${TERMINOLOGY}/v3-ActCode`,
  actReason: `${TERMINOLOGY}/v3-ActReason`,
  serviceType: 'urn:national-patient-health:service-type',
} as const;

/** What R4 has no element for. */
export const EXTENSION = {
  price: 'urn:national-patient-health:price',
  paymentState: 'urn:national-patient-health:payment-state',
  appointment: 'urn:national-patient-health:appointment',
  revokedInPortal: 'urn:national-patient-health:revoked-in-portal',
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

/** SNOMED CT, LOINC's answers, HL7's interpretation codes, and the plain words. */
export const COVID_RESULTS = {
  positive: [
    '260373001',
    '10828004',
    'LA6576-8',
    'LA11882-0',
    'POS',
    'DET',
    'positive',
    'detected',
  ],
  // prettier-ignore
  negative: [
    '260415000', '260385009', 'LA6577-6', 'LA11883-8', 'NEG', 'ND', 'negative', 'not detected',
  ],
  inconclusive: ['419984006', '82334004', 'LA9663-1', 'IND', 'inconclusive', 'indeterminate'],
} as const;

/** The CVX codes of COVID-19 vaccines; those from 500 are products not licensed in the US. */
export const COVID_CVX = /^(20[78]|21[0-37-9]|22[17-9]|230|30[0-289]|31[0-3]|5[01]\d|52[01])$/;

const COVID_VACCINES = {
  snomed: '11193(49007|05005)|1157024006|1162643001|1187593009|29061000087103|28531000087107',
  atc: 'J07BX03|J07BN(\\d\\d)?',
  icd11: 'XM(68M6|1NL1|5DF6|9QW8|0CX4|5JC5|1J92|6AT1|0GQ8)',
  euRegister: 'EU/1/20/15(07|25|28)|EU/1/21/1(529|618|624)',
  euCertificate: 'Sputnik-(V|Light|M)|BBIBP-CorV|CoronaVac|Covishield|Covaxin|Convidecia',
};

/** Their codes in other systems, each distinctive enough to count whatever system is named. */
export const COVID_VACCINE = new RegExp(`^(${Object.values(COVID_VACCINES).join('|')})$`);
export const COVID_VACCINE_WORDS = /covid|sars-?cov-?2|ковид|կովիդ/i;
/** The disease in SNOMED CT, ICD-10 and ICD-11. */
export const COVID_DISEASE = /^(840539006|U07\.1|RA01(\.\d)?)$/;

/** Restricted, and very restricted. */
export const CONFIDENTIAL_LABELS = ['R', 'V'];

/** LOINC's immunization summary report: the document whose text is the certificate's QR code. */
export const CERTIFICATE_DOCUMENT = '82593-5';
export const TEST_DATA_LABEL = 'HTEST';
