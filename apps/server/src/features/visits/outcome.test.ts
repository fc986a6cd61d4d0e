import { after, MINUTE_MS } from '@portal/contract';
import { describe, expect, test } from 'vitest';
import type { VisitRow } from '../../db/tables';
import { completionDoubt, outcomeRefusal, refundsNoShow, type Evidence } from './outcome';
import { lapseOf } from './schedule';

/** Every time is in minutes from the visit's start. */
interface Story {
  calls?: number[];
  phones?: number[];
  /** When the patient was last in the room. */
  patientUntil?: number;
  connected?: number;
  delay?: number;
  paid?: number | 'never' | 'free';
  visit?: Partial<VisitRow>;
}

const at = (minutes: number) => after('2027-01-06T11:00:00Z', minutes * MINUTE_MS);
const maybeAt = (minutes?: number) => (minutes === undefined ? null : at(minutes));

function evidenceOf({
  calls = [],
  phones = [],
  delay = 0,
  paid = -120,
  ...story
}: Story): Evidence {
  const attempts = [
    ...calls.map((minutes) => ({ kind: 'call' as const, at: at(minutes).toISOString() })),
    ...phones.map((minutes) => ({ kind: 'phone' as const, at: at(minutes).toISOString() })),
  ].sort((a, b) => a.at.localeCompare(b.at));
  const visit = { status: 'booked', serviceType: 'consultation', confirmed: true, ...story.visit };
  const invoices = { free: null, never: { status: 'unpaid', paidAt: null } } as const;
  return {
    visit: { start: at(0), end: at(30), delayMinutes: delay, ...visit } as VisitRow,
    invoice: typeof paid === 'number' ? { status: 'paid', paidAt: at(paid) } : invoices[paid],
    consultation: {
      attempts,
      patientPresentUntil: maybeAt(story.patientUntil),
      connectedAt: maybeAt(story.connected),
    },
  };
}

const clinic = { visit: { serviceType: 'lab' } } as const;
const [OK, EARLY, UNTRIED] = [null, 'too_early', 'no_attempt'];
const [ATTENDED, CALLED, BLOCKED, CLOSED] = [
  'patient_attended',
  'doctor_called',
  'visit_blocked',
  'visit_closed',
];

// prettier-ignore
test.each<[string, Story, number, ...(string | null)[]]>([
  // The story, the time, and the refusal of completing, of a no-show, and of stopping waiting.
  ['before the room opens', {}, -16, EARLY, EARLY, EARLY],
  ['as the room opens', {}, -15, OK, EARLY, EARLY],
  ['nobody came', {}, 14.99, OK, UNTRIED, EARLY],
  ['nobody came in 15 minutes', {}, 15, OK, UNTRIED, OK],
  ['nobody came to a free one', { paid: 'free' }, 15, OK, UNTRIED, OK],
  ['only the patient came', { patientUntil: 16 }, 15, OK, ATTENDED, OK],
  ['a call that is under 5 minutes old', { calls: [1] }, 5.99, OK, EARLY, CALLED],
  ['a call 5 minutes ago', { calls: [1] }, 6, OK, OK, CALLED],
  ['a call at the very start', { calls: [0] }, 15, OK, OK, CALLED],
  ['a second try does not restart the 5 minutes', { calls: [1], phones: [5] }, 6, OK, OK, CALLED],
  ['the number taken 5 minutes ago', { phones: [2] }, 7, OK, OK, CALLED],
  ['a call only before the start', { calls: [-1] }, 15, OK, UNTRIED, OK],
  ['the number taken before the start', { phones: [-15] }, 15, OK, UNTRIED, CALLED],
  ['the number taken before the room opened', { phones: [-16] }, 15, OK, UNTRIED, OK],
  ['the patient left before the start', { calls: [1], patientUntil: -1 }, 6, OK, OK, CALLED],
  ['the patient was there at the start', { calls: [9], patientUntil: 0 }, 20, OK, ATTENDED, CALLED],
  ['the patient came after the call', { calls: [1], patientUntil: 12 }, 20, OK, ATTENDED, CALLED],
  ['they spoke before the start', { calls: [-9, 1], patientUntil: -2, connected: -9 }, 20, OK, ATTENDED, CALLED],
  ['they spoke only before the start', { calls: [-9], patientUntil: -2, connected: -9 }, 20, OK, ATTENDED, CALLED],
  ['a delay does not put off the refund', { delay: 45 }, 15, OK, EARLY, OK],
  ['a call within the delay', { delay: 30, calls: [10] }, 40, OK, UNTRIED, CALLED],
  ['a fresh call after the delay', { delay: 30, calls: [10, 30] }, 34, OK, EARLY, CALLED],
  ['a call 5 minutes after the delay', { delay: 30, calls: [10, 30] }, 35, OK, OK, CALLED],
  ['the patient gave up within the delay', { delay: 30, calls: [30], patientUntil: 5 }, 35, OK, ATTENDED, CALLED],
  ['not paid', { paid: 'never' }, 5, BLOCKED, BLOCKED, BLOCKED],
  ['paid late, and not tried since', { paid: 8 }, 15, OK, UNTRIED, OK],
  ['closed', { calls: [1], visit: { status: 'cancelled' } }, 20, CLOSED, CLOSED, CLOSED],
  ['at a clinic, before the start', clinic, -1, OK, EARLY, 'forbidden'],
  ['at a clinic, no attempt is needed', clinic, 0, OK, OK, 'forbidden'],
  ['at a clinic, within a delay', { ...clinic, delay: 15 }, 14, OK, EARLY, 'forbidden'],
  ['at a clinic, not paid', { ...clinic, paid: 'never' }, 20, BLOCKED, BLOCKED, BLOCKED],
])('%s', (_name, story, now, ...refusals) => {
  const outcomes = ['completed', 'no_show', 'doctor_late'] as const;
  const evidence = evidenceOf(story);
  expect(outcomes.map((outcome) => outcomeRefusal(evidence, outcome, at(now)))).toEqual(refusals);
});

describe('over every mix of attempts, presence, delay and payment', () => {
  const moments = [[], [-10], [0], [20], [-10, 40]];
  const stories = moments.flatMap((calls) =>
    moments.flatMap((phones) =>
      [undefined, -5, 0, 50].flatMap((patientUntil) =>
        [0, 15, 45].flatMap((delay) =>
          ([-120, 'never', 'free'] as const).map((paid) => ({
            calls,
            phones,
            patientUntil,
            delay,
            paid,
          })),
        ),
      ),
    ),
  );
  const allowing = (outcome: 'no_show' | 'doctor_late') =>
    stories.filter((story) => outcomeRefusal(evidenceOf(story), outcome, at(60)) === null);

  test('a no-show needs a try after the delay, an absent patient and no debt', () => {
    const earned = stories.filter(
      ({ calls, phones, delay, patientUntil = -1, paid }) =>
        Math.max(...calls, ...phones) >= delay && patientUntil < 0 && paid !== 'never',
    );
    expect(earned).not.toEqual([]);
    expect(allowing('no_show')).toEqual(earned);
  });

  test('the two sides can never both blame the other', () => {
    const [noShows, refunds] = [allowing('no_show'), allowing('doctor_late')];
    expect(refunds).not.toEqual([]);
    expect(refunds.filter((story) => noShows.includes(story))).toEqual([]);
  });
});

test.each<[Story, boolean]>([
  [{}, false],
  [{ paid: 0 }, false],
  [{ paid: 1 }, true],
  [{ visit: { confirmed: false } }, true],
])('a no-show of %j is refunded: %s', (story, refunded) => {
  expect(refundsNoShow(evidenceOf(story))).toBe(refunded);
});

test.each<[Story, number, string | null]>([
  [{ calls: [-5] }, -1, 'not_started'],
  [{}, 0, 'no_attempt'],
  [{ phones: [-5] }, 0, null],
  [clinic, 0, null],
])('completing %j at %d asks first: %s', (story, now, doubt) => {
  expect(completionDoubt(evidenceOf(story), at(now))).toBe(doubt);
});

test.each<[Story, number | null, string?]>([
  [{ paid: 'never' }, 10, 'unpaid'],
  [{ ...clinic, paid: 'never' }, 30, 'unpaid'],
  [{ calls: [1], phones: [2], patientUntil: 9 }, 30 + 24 * 60, 'not_held'],
  [{ connected: 1 }, 30 + 24 * 60, 'completed'],
  [clinic, null],
])('left alone, %j ends at %s', (story, minutes, ending) => {
  expect(lapseOf(evidenceOf(story))).toEqual(minutes && { at: at(minutes), ending });
});
