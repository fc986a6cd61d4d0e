import type { Coding, Condition, Quantity } from '@medplum/fhirtypes';
import type { Diagnosis, OnsetAge } from '@portal/contract';
import type { Stored } from './client';
import {
  ICD_ALLERGY,
  NO_KNOWN_ALLERGY,
  NO_PROBLEMS,
  SNOMED_ALLERGIES,
  SNOMED_ALLERGY_TERM,
} from './clinical-codes';
import { SYSTEM } from './codes';
import { codesOf, joined, nameOfCode, newestFirst, recordedDate, text, wordsOf } from './elements';
import { isSuspected, stands } from './entry-status';
import { isRestricted } from './search-record';
import { traitsOf } from './traits';
import type { NationalDiagnosis } from './types';

/** UCUM's codes, then the words that some systems send in their place. */
const AGE_UNITS = {
  years: ['a', 'y', 'yr', 'year', 'years'],
  months: ['mo', 'month', 'months'],
  weeks: ['wk', 'week', 'weeks'],
  days: ['d', 'day', 'days'],
} as const satisfies Record<OnsetAge['unit'], string[]>;

function isIcd10({ system }: Coding): boolean {
  return text(system).includes('/sid/icd-10');
}

function isAllergyCoding(coding: Coding): boolean {
  const code = text(coding.code);
  if (isIcd10(coding)) return ICD_ALLERGY.test(code.replace('.', ''));
  if (coding.system !== SYSTEM.snomed) return false;
  // The term of "No known allergy" speaks of an allergy too.
  if (nameOfCode(NO_KNOWN_ALLERGY, [code])) return false;
  return SNOMED_ALLERGIES.includes(code) || SNOMED_ALLERGY_TERM.test(text(coding.display));
}

function unitOf({ code, unit }: Quantity): OnsetAge['unit'] | undefined {
  return nameOfCode(AGE_UNITS, [text(code ?? unit).toLowerCase()]);
}

/** An onset at an age, or in a range of ages. One that fits no plain "from, to" is kept as words. */
function onsetByAge({
  onsetAge,
  onsetRange,
}: Condition): Pick<Diagnosis, 'onsetAge' | 'onsetText'> {
  const { low, high }: { low?: Quantity; high?: Quantity } = onsetRange ?? { low: onsetAge };
  const unit = low && unitOf(low);
  if (unit && typeof low.value === 'number' && !low.comparator && unitOf(high ?? low) === unit) {
    return { onsetAge: { from: low.value, to: high?.value ?? null, unit }, onsetText: null };
  }
  const words = (age?: Quantity): string =>
    joined([age?.comparator, age?.value?.toString(), age?.unit ?? age?.code], ' ');
  const range = joined([words(low), high && `≤ ${words(high)}`], ', ');
  return { onsetAge: null, onsetText: range || null };
}

function onsetOf(condition: Condition): Pick<Diagnosis, 'since' | 'onsetAge' | 'onsetText'> {
  const { onsetDateTime, onsetPeriod, onsetString } = condition;
  const written = onsetDateTime ?? onsetPeriod?.start ?? onsetPeriod?.end ?? onsetString;
  if (written === undefined) return { since: null, ...onsetByAge(condition) };
  const since = recordedDate(written);
  return { since, onsetAge: null, onsetText: since ? null : text(written) || null };
}

/** An abatement says that it is over, unless a status says that it came back. */
function hasAbated(condition: Condition): boolean {
  const abated = Object.keys(condition).some((element) => element.startsWith('abatement'));
  return abated && !condition.clinicalStatus;
}

function toDiagnosis(condition: Stored<'Condition'>): NationalDiagnosis {
  const codings = condition.code?.coding ?? [];
  const name = wordsOf(condition.code);
  const onset = onsetOf(condition);
  const recordedOn = recordedDate(condition.recordedDate);
  // A copy may be entered anew, so the date of entry counts only where there is no onset.
  const when = onset.since ?? onset.onsetAge ?? onset.onsetText ?? recordedOn;
  return {
    id: condition.id,
    name,
    code: text(codings.find(isIcd10)?.code) || null,
    ...onset,
    recordedOn,
    suspected: isSuspected(condition),
    current: stands(condition) && !hasAbated(condition),
    restricted: isRestricted(condition),
    traits: traitsOf(condition, { name, when }),
    isAllergy: codings.some(isAllergyCoding),
  };
}

/** Past and refuted ones too, newest first. */
export function toDiagnoses(conditions: Stored<'Condition'>[]): NationalDiagnosis[] {
  return conditions
    .filter(({ code }) => !codesOf([code]).some((one) => NO_PROBLEMS.includes(one)))
    .map(toDiagnosis)
    .sort((a, b) => newestFirst(a.since ?? a.recordedOn, b.since ?? b.recordedOn));
}
