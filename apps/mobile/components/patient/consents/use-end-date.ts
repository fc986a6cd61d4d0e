import { addToDay, DayInput, dayOf, describeIssue, type Consent } from '@portal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhen } from '@/components/ui';

type Preset = 'visit' | 'month' | 'year' | 'picked' | 'never';

export interface EndDate {
  presets: Preset[];
  preset: Preset;
  choose: (preset: Preset) => void;
  typed: string;
  type: (text: string) => void;
  /** Null is no end; undefined means that what is typed is not a date yet. */
  until: string | null | undefined;
  problem: string | undefined;
}

/** A live grant opens as it stands; anything else on the shortest span, so haste shares least. */
function firstPreset({ entry, until }: Consent, shortest: Preset): Preset {
  if (!entry?.live) return shortest;
  return until ? 'picked' : 'never';
}

/** The end date being chosen. Presets count from the server's today. */
export function useEndDate(consent: Consent): EndDate {
  const { t } = useTranslation();
  const { today, date } = useWhen();
  const lastVisit = consent.granteeType === 'doctor' ? consent.visits.at(-1) : undefined;
  const visitDay = lastVisit ? dayOf(lastVisit.start) : today;
  const [preset, choose] = useState(firstPreset(consent, lastVisit ? 'visit' : 'month'));
  const [typed, type] = useState(
    consent.entry?.live && consent.until ? date(consent.until, 'numericDate') : '',
  );

  const picked = DayInput.safeParse(typed);
  const issue = preset === 'picked' ? picked.error?.issues[0] : undefined;
  const ends = {
    visit: addToDay(visitDay > today ? visitDay : today, 1, 'day'),
    month: addToDay(today, 1, 'month'),
    year: addToDay(today, 1, 'year'),
    picked: picked.data,
    never: null,
  };
  const presets = (Object.keys(ends) as Preset[]).filter(
    (name) => name !== 'visit' || lastVisit || preset === 'visit',
  );
  return {
    presets,
    preset,
    choose,
    typed,
    type,
    until: ends[preset],
    problem:
      issue?.message === 'date'
        ? t('consent.end.notADate', { example: ends.month })
        : issue && describeIssue(issue, t),
  };
}
