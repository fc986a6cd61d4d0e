import { FAMILY_MEDICINE, PAEDIATRICS } from '@portal/contract';

const INTERNAL_MEDICINE = '419192003';

/** SNOMED CT. Some specialties are coded in two ways. */
export const SPECIALTIES = {
  family: [...FAMILY_MEDICINE, INTERNAL_MEDICINE],
  paediatrics: [PAEDIATRICS],
  allergy: ['408439002'],
  cardiology: ['394579002'],
  dentistry: ['394812008'],
  dermatology: ['394582007'],
  endocrinology: ['394583002'],
  gastroenterology: ['394584008'],
  gynaecology: ['394586005', '394585009'],
  nephrology: ['394589003'],
  neurology: ['394591006'],
  oncology: ['394593009'],
  ophthalmology: ['394594003'],
  orthopaedics: ['394801008'],
  otolaryngology: ['418960008'],
  psychiatry: ['394587001'],
  pulmonology: ['418112009'],
  rheumatology: ['394810000'],
  surgery: ['394609007'],
  urology: ['394612005'],
} satisfies Record<string, string[]>;

export type Specialty = keyof typeof SPECIALTIES;

/**
 * Who treats a complaint, by how its ICD-10 code begins; the longest beginning wins. What is not
 * here is for a family doctor. Model-written, and not clinically reviewed.
 */
const TREATS: Partial<Record<Specialty, string>> = {
  allergy: 'J30 L50 T78',
  cardiology: 'E78 I R00 R07.2 R06.0 R55',
  dentistry: 'K0 K12 R19.6',
  dermatology: 'B00 B02 B07 B35 L R21 R22 T78',
  endocrinology: 'E R61 R63.1 R63.4 R63.5 M81',
  gastroenterology: 'A09 B80 E85 K R1 R63.0',
  gynaecology: 'B37 N6 N8 N9 R10.2 Z3',
  nephrology: 'N2 R31',
  neurology: 'G M54 R20 R25 R26 R41 R42 R47 R51 R55 R56',
  ophthalmology: 'H0 H1 H5',
  orthopaedics: 'M S T14',
  otolaryngology: 'G47.3 H6 H9 J01 J03 J30 J34 R04.0 R06.7 R07.0 R13 R43 R49',
  psychiatry: 'F G47.0 R45',
  pulmonology: 'J1 J4 R04.2 R05 R06.0 R06.2 R07.1 R09',
  rheumatology: 'E85 M',
  surgery: 'I83 K40 K64 L02 R22 T30',
  urology: 'N2 N3 N4 R3',
  family: 'E86 J11',
};

const beginnings = Object.entries(TREATS).flatMap(([specialty, codes]) =>
  codes.split(' ').map((code) => ({ code, specialty: specialty as Specialty })),
);

export function whoTreats(icdCode: string): Specialty[] {
  const matching = beginnings.filter(({ code }) => icdCode.startsWith(code));
  const longest = Math.max(...matching.map(({ code }) => code.length));
  return matching.filter(({ code }) => code.length === longest).map(({ specialty }) => specialty);
}
