import type { AllergyIntolerance, CodeableConcept, Coding } from '@medplum/fhirtypes';
import type { Allergy, AllergyKind } from '@portal/contract';
import {
  ABSENT_VALUE_SYSTEM,
  NO_ALLERGY_INFORMATION,
  NO_INFORMATION_WORDS,
  NO_KNOWN_ALLERGY,
  NO_KNOWN_ALLERGY_WORDS,
  PLACEHOLDERS,
} from './clinical-codes';
import { codesOf, nameOfCode, text, wordsOf } from './elements';
import { isSuspected, stands } from './entry-status';

/** R4's extension for a substance and its risk. An entry that has it has no `code`. */
const EXPOSURE_RISK =
  'http://hl7.org/fhir/StructureDefinition/allergyintolerance-substanceExposureRisk';

const NOT_A_SUBSTANCE: string[] = [
  ...PLACEHOLDERS,
  ...NO_ALLERGY_INFORMATION,
  ...Object.values(NO_KNOWN_ALLERGY).flat(),
];

/** The categories of allergy that contradict each statement. */
const CONTRADICTED_BY: Record<AllergyKind, AllergyIntolerance['category']> = {
  any: ['food', 'medication', 'environment', 'biologic'],
  medication: ['medication', 'biologic'],
  food: ['food'],
  environment: ['environment'],
  animal: ['environment', 'biologic'],
  insect: ['environment', 'biologic'],
  latex: ['environment', 'biologic'],
};

function exposure(entry: AllergyIntolerance, part: string): CodeableConcept | undefined {
  const parts = entry.extension?.find(({ url }) => url === EXPOSURE_RISK)?.extension;
  return parts?.find(({ url }) => url === part)?.valueCodeableConcept;
}

function isPlaceholder({ system, code }: Coding): boolean {
  return ABSENT_VALUE_SYSTEM.test(text(system)) || NOT_A_SUBSTANCE.includes(text(code));
}

/** What a concept names besides its placeholders, and besides a text that only repeats one. */
function namedIn(concept: CodeableConcept | undefined): string {
  const { coding = [], text: written } = concept ?? {};
  const repeats = (display: unknown): boolean =>
    text(display).toLowerCase().startsWith(text(written).toLowerCase());
  const isRepeated = coding.filter(isPlaceholder).some(({ display }) => repeats(display));
  return wordsOf({
    text: isRepeated ? undefined : written,
    coding: coding.filter((one) => !isPlaceholder(one)),
  });
}

function distinctNames(concepts: (CodeableConcept | undefined)[]): string[] {
  return [...new Set(concepts.map(namedIn).filter(Boolean))];
}

function substancesOf({ reaction = [] }: AllergyIntolerance): string[] {
  return distinctNames(reaction.map(({ substance }) => substance));
}

function reactionsOf({ reaction = [] }: AllergyIntolerance): string[] {
  return distinctNames(
    reaction.flatMap(({ manifestation = [], description }) =>
      manifestation.some(namedIn) ? manifestation : [{ text: description }],
    ),
  );
}

function deniedKind({ code }: AllergyIntolerance): AllergyKind | undefined {
  const words = wordsOf(code).toLowerCase().replace(/\.$/, '');
  return (
    nameOfCode(NO_KNOWN_ALLERGY, codesOf([code])) ?? nameOfCode(NO_KNOWN_ALLERGY_WORDS, [words])
  );
}

/** With a substance named beside it, the code for "no information" is only a placeholder. */
function statesNoInformation({ code }: AllergyIntolerance): boolean {
  const beside = namedIn(code);
  const isCoded = codesOf([code]).some((one) => NO_ALLERGY_INFORMATION.includes(one));
  return isCoded && (!beside || NO_INFORMATION_WORDS.test(beside));
}

function statesAbsence(entry: AllergyIntolerance): boolean {
  return (
    deniedKind(entry) !== undefined ||
    statesNoInformation(entry) ||
    codesOf([exposure(entry, 'exposureRisk')]).includes('no-known-reaction-risk')
  );
}

/** A recorded reaction makes it an allergy, whatever its code says. */
function isAllergy(entry: AllergyIntolerance): boolean {
  return !statesAbsence(entry) || [...substancesOf(entry), ...reactionsOf(entry)].length > 0;
}

function nameOf(entry: AllergyIntolerance): string {
  const substances = substancesOf(entry);
  if (statesAbsence(entry)) return substances.join(', ');
  const name = namedIn(entry.code ?? exposure(entry, 'substance'));
  const others = substances.filter((one) => !name.toLowerCase().includes(one.toLowerCase()));
  if (others.length > 0) return name ? `${name} (${others.join(', ')})` : others.join(', ');
  // "Allergy to drug" still says more than nothing.
  const general = entry.code?.coding?.filter(({ code }) => PLACEHOLDERS.includes(text(code)));
  return name || text(general?.[0]?.display);
}

function toAllergy(entry: AllergyIntolerance): Allergy {
  const { criticality, reaction = [] } = entry;
  return {
    name: nameOf(entry),
    severe: criticality === 'high' || reaction.some(({ severity }) => severity === 'severe'),
    reactions: reactionsOf(entry),
    suspected: isSuspected(entry),
  };
}

/** An allergy without a category could be of any kind. */
function contradicts({ category = [] }: AllergyIntolerance, kind: AllergyKind): boolean {
  return category.length === 0 || category.some((one) => CONTRADICTED_BY[kind]?.includes(one));
}

/** The allergies that stand, the severe first, and the denials that none of them contradicts. */
export function toAllergies(entries: AllergyIntolerance[]): {
  allergies: Allergy[];
  noKnownAllergies: AllergyKind[];
} {
  const standing = entries.filter(stands);
  const allergies = standing.filter(isAllergy);
  const denied = standing
    // An unconfirmed denial is how some systems record that nobody asked.
    .filter((entry) => !isAllergy(entry) && !isSuspected(entry))
    .flatMap((entry) => deniedKind(entry) ?? [])
    .filter((kind) => !allergies.some((allergy) => contradicts(allergy, kind)));
  return {
    allergies: allergies.map(toAllergy).sort((a, b) => Number(b.severe) - Number(a.severe)),
    noKnownAllergies: [...new Set(denied)],
  };
}
