import type { Diagnosis } from '@portal/contract';
import type { TFunction } from 'i18next';

/** When a diagnosis began, in whichever form the record gives it, or else when it was entered. */
export function onsetWords(diagnosis: Diagnosis, t: TFunction): string | null {
  const { since, onsetAge, onsetText, recordedOn } = diagnosis;
  if (since) return t('record.onset.year', { year: since.slice(0, 4) });
  if (onsetAge) {
    const { from, to, unit } = onsetAge;
    return t(`record.onset.${unit}`, { age: to === null ? from : `${from}–${to}` });
  }
  if (onsetText) return t('record.onset.words', { words: onsetText });
  return recordedOn && t('record.onset.entered', { year: recordedOn.slice(0, 4) });
}
