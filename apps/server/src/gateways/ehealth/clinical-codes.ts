import type { AllergyKind } from '@portal/contract';

// The codes below are SNOMED CT, or words from the International Patient Summary's code system.

/** Statements that there is no allergy, by what they cover. */
export const NO_KNOWN_ALLERGY = {
  medication: ['409137002', 'no-known-medication-allergies'],
  food: ['429625007', 'no-known-food-allergies'],
  environment: ['428607008', 'no-known-environmental-allergies'],
  animal: ['716220001'],
  insect: ['428197003'],
  latex: ['1003774007', '716184000'],
  any: ['716186003', '160244002', '260413007', 'no-known-allergies'],
} as const satisfies Record<AllergyKind, string[]>;

/** The same in words. Only a whole text counts: "NKDA except penicillin" is an allergy. */
export const NO_KNOWN_ALLERGY_WORDS = {
  medication: ['nkda', 'no known drug allergy', 'no known drug allergies'],
  food: ['nkfa', 'no known food allergy', 'no known food allergies'],
  // prettier-ignore
  any: [
    'nka', 'no known allergy', 'no known allergies', 'no allergies',
    'аллергии нет', 'нет аллергии', 'ալերգիա չունի',
  ],
} as const satisfies Partial<Record<AllergyKind, string[]>>;

/** Nobody asked, or nobody knows. */
export const NO_ALLERGY_INFORMATION = ['no-allergy-info', '1631000175102'];
export const NO_INFORMATION_WORDS =
  /no (\w+ )?(info|data)|not (asked|known)|unknown|нет (данных|информации|сведений)|տեղեկություն|տվյալ/i;

/** These stand in for a list of problems, and are no diagnosis. */
export const NO_PROBLEMS = ['no-known-problems', 'no-problem-info', '160245001'];

/** Every code of these systems says only that the value is missing. */
export const ABSENT_VALUE_SYSTEM = /(NullFlavor|data-absent-reason)$/;

/** "Unknown", "other", "substance", and allergies or intolerances to something unnamed. */
// prettier-ignore
export const PLACEHOLDERS = [
  '261665006', '74964007', '105590001', '410942007', '419199007', '609328004', '416098002',
  '414285001', '426232007', '418038007', '420134006', '419511003', '418471000', '59037007',
];

/** ICD-10: allergy status, anaphylaxis, and allergic rhinitis, dermatitis, hives and gastroenteritis. */
export const ICD_ALLERGY = /^(Z88|Z910|T78[0124]|T805|T886|J30[1-4]|L23|L500|K522)/;

/** SNOMED CT's hierarchy is not at hand, so its allergies are told by their terms. */
export const SNOMED_ALLERGY_TERM = /(?<!non-?)\b(allerg|anaphyla)/i;
/** For codings that come without a term: allergies in general, to drugs, penicillin, foods and latex. */
// prettier-ignore
export const SNOMED_ALLERGIES = [
  '419199007', '609328004', '416098002', '91936005', '414285001', '91935009', '300916003', '39579001',
];
