import {
  grantsMore,
  isSameScope,
  onlyNarrows,
  scopeOf,
  USUAL_SCOPE,
  type ConsentChoice,
  type GrantTerms,
} from '@portal/contract';
import { findEntry, withEntries, withSharings, type Choices } from './choices';
import {
  closesAt,
  decideForDoctor,
  decideForFacility,
  facilitiesOfDoctor,
  isLive,
  type Decision,
} from './decide';
import type { Grantee } from './grantees';
import { scopeFor, type Reader } from './present-access';
import type { Entry, Standing } from './standing';

export interface Plan {
  entry: Entry;
  /**
   * False when the entry already said this. A guardian's grant to a doctor always counts, or its
   * line in the log would show whether it had cleared `includePrivate`.
   */
  rewritten: boolean;
  /** The grants of a revoked facility's doctors, as they become. */
  withdrawn: Entry[];
  /** True for a grant to a doctor, unless it only narrows a live one. */
  replacesSharing: boolean;
  /** The patient's choices once the change is made. */
  choices: Choices<Entry>;
}

/** What a grantee's own entry and any outside refusal say, apart from any visit. */
export function decideForGrantee(
  grantee: Grantee,
  choices: Choices,
  at: Date,
): Decision | undefined {
  return grantee.type === 'doctor'
    ? decideForDoctor(grantee.id, facilitiesOfDoctor(grantee, choices), choices, at)
    : decideForFacility(grantee.id, choices, at);
}

/** What a choice does. Both the confirmation and the change itself come from here. */
export function planChange(
  standing: Standing,
  grantee: Grantee,
  choice: ConsentChoice,
  chooser: Reader,
): Plan {
  const { personId, now } = standing;
  const before = standing.choices.entry(grantee.type, grantee.id);
  const { isGrant, ...terms } = choice.granted
    ? planGrant(standing, grantee, choice, chooser)
    : planRevocation(standing, before);
  const mayClearPrivate = chooser === 'guardian' && choice.granted && grantee.type === 'doctor';
  const rewritten =
    mayClearPrivate ||
    before?.state !== terms.state ||
    before.until !== terms.until ||
    !isSameScope(before, terms);

  const entry: Entry = {
    personId,
    ...terms,
    granteeType: grantee.type,
    granteeId: grantee.id,
    grantee,
    expiryLogged: false,
    version: (before?.version ?? 0) + 1,
    changedAt: rewritten ? now : before.changedAt,
  };
  const withdraws = grantee.type === 'facility' && !choice.granted;
  const withdrawn = withdraws ? planWithdrawals(standing, grantee.id) : [];
  const replacesSharing = isGrant && grantee.type === 'doctor';
  const kept = replacesSharing ? withSharings(standing.choices, grantee.id, []) : standing.choices;
  const choices = withEntries(kept, [entry, ...withdrawn]);
  return { entry, rewritten, withdrawn, replacesSharing, choices };
}

type Terms = GrantTerms &
  Pick<Entry, 'state' | 'grantedAt' | 'narrowedAt' | 'closedSince'> & { isGrant: boolean };

function planGrant(
  standing: Standing,
  grantee: Grantee,
  choice: ConsentChoice,
  chooser: Reader,
): Terms {
  const { choices, now, choiceTime } = standing;
  const stored = choices.entry(grantee.type, grantee.id);
  const live = stored && isLive(stored, now) ? stored : undefined;
  const kept = { ...scopeFor(chooser, live ?? USUAL_SCOPE), until: live?.until ?? null };
  const includePrivate =
    grantee.type === 'doctor' && (choice.includePrivate ?? kept.includePrivate);
  const terms = {
    ...scopeFor(chooser, { parts: choice.parts ?? kept.parts, includePrivate }),
    until: choice.until === undefined ? kept.until : choice.until,
  };

  const opens = decideForGrantee(grantee, choices, now)?.allowed ?? false;
  const isGrant = !(opens && onlyNarrows(kept, terms));
  const narrows = grantee.type === 'doctor' ? !isGrant : narrowsFacility(standing, grantee, terms);
  return {
    state: 'granted',
    ...terms,
    isGrant,
    grantedAt: isGrant ? choiceTime : (stored?.grantedAt ?? null),
    narrowedAt: narrows ? choiceTime : (stored?.narrowedAt ?? null),
    closedSince: null,
  };
}

/** Without an entry, a facility's doctors had the usual scope for their visits. */
function narrowsFacility(
  { choices, now }: Standing,
  facility: Grantee,
  terms: GrantTerms,
): boolean {
  const entry = findEntry(choices, 'facility', facility.id);
  if (entry) return isLive(entry, now) && grantsMore(entry, terms);
  return grantsMore({ ...terms, ...USUAL_SCOPE }, terms);
}

/** The parts stay, so that a later grant can be offered as it last was. */
function planRevocation({ now, choiceTime }: Standing, before: Entry | undefined): Terms {
  return {
    until: null,
    ...scopeOf((before ?? USUAL_SCOPE).parts, false),
    state: 'revoked',
    isGrant: false,
    grantedAt: null,
    narrowedAt: choiceTime,
    closedSince: before && !isLive(before, now) ? closesAt(before) : null,
  };
}

/** The live grants of a facility's doctors, as its revocation leaves them. */
export function planWithdrawals(standing: Standing, facilityId: string): Entry[] {
  const { choices, now, choiceTime } = standing;
  return standing
    .doctorsAt(facilityId)
    .flatMap((id) => choices.entry('doctor', id) ?? [])
    .filter((entry) => isLive(entry, now))
    .map((entry) => ({
      ...entry,
      state: 'withdrawn',
      until: null,
      includePrivate: false,
      narrowedAt: choiceTime,
      version: entry.version + 1,
      changedAt: now,
    }));
}
