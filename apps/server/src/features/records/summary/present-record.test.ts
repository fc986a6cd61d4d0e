import { expect, test } from 'vitest';
import type { NationalRecord } from '../../../gateways/ehealth';
import { presentRecord } from './present-record';

const withoutDiagnoses: NationalRecord = {
  allergies: [],
  noKnownAllergies: ['any'],
  diagnoses: null,
  visits: null,
};

test('allergies are served beside diagnoses that the doctor is told could not be read', () => {
  expect(presentRecord(withoutDiagnoses, null, ['allergies', 'diagnoses'])).toMatchObject({
    allergies: [],
    unavailable: ['diagnoses'],
  });
});

test('allergies do not read as none while unread, withheld diagnoses may hold one', () => {
  expect(presentRecord(withoutDiagnoses, null, ['allergies'])).toMatchObject({
    allergies: null,
    noKnownAllergies: [],
    unavailable: ['allergies'],
  });
});
