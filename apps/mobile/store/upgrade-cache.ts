import {
  EMPTY_SCOPE,
  USUAL_SCOPE,
  type Certificate,
  type Consent,
  type ConsentList,
  type Page,
  type Scope,
  type Visit,
  type VisitDetail,
} from '@portal/contract';
import type { RootState } from '.';

// What an earlier release stored lacks the fields that replies have gained since. When a stored
// reply gains a field, give it a value here that claims nothing the old reply did not know. The
// value is shown only until the next fetch. upgrade-cache.test.ts fails while one is missing.

/** Fills the fields that `stored` lacks, and keeps all that it has. */
function filled<Shape>(stored: Shape, added: NoInfer<Partial<Shape>>): Shape {
  return { ...added, ...stored };
}

function visit(stored: Visit): Visit {
  return filled(stored, {
    expectedStart: stored.start,
    closedAt: null,
    consultation: null,
    confirmed: true,
    confirmationLate: false,
  });
}

/** Before a record had parts, access was to all of them. */
function wholeIf(allowed: boolean): Scope {
  return allowed ? USUAL_SCOPE : EMPTY_SCOPE;
}

function visitDetail(stored: VisitDetail): VisitDetail {
  return filled(
    {
      ...stored,
      ...visit(stored),
      access: stored.access && filled(stored.access, wholeIf(stored.access.allowed)),
    },
    { callTaker: null, callTakerOptions: [], canJoin: false },
  );
}

function consent(stored: Consent): Consent {
  const { access, implicit, visits } = stored;
  return {
    ...filled(stored, {
      ...wholeIf(access),
      entry: implicit ? null : { ...USUAL_SCOPE, live: access },
      refusedElsewhereAt: null,
      earlierVisits: [],
    }),
    visits: visits.map((it) =>
      filled(it, { ...wholeIf(it.allowed), end: it.start, hasSharing: false }),
    ),
  };
}

function consentList(stored: ConsentList): ConsentList {
  return {
    ...filled(stored, { everybodyRefusedAt: null }),
    items: stored.items.map(consent),
    requests: stored.requests.map((it) =>
      filled({ ...it, consent: consent(it.consent) }, { end: it.start, parts: USUAL_SCOPE.parts }),
    ),
  };
}

function certificate(stored: Certificate): Certificate {
  const doses = stored.doses.map((dose) => filled(dose, { number: null, subpotent: false }));
  return { ...stored, doses };
}

type Upgrade<Shape> = (stored: Shape) => Shape;

function page<Item>(item: Upgrade<Item>): Upgrade<Page<Item>> {
  return (stored) => ({ ...stored, items: stored.items.map(item) });
}

function pages<Item>(item: Upgrade<Item>): Upgrade<{ pages: Page<Item>[] }> {
  return (stored) => ({ ...stored, pages: stored.pages.map(page(item)) });
}

/** By the name of the query that is marked `keep`. A reply that is not listed stays as it is. */
const UPGRADES: Record<string, (stored: never) => unknown> = {
  visits: pages(visit),
  upcomingVisits: page(visit),
  visit: visitDetail,
  consents: consentList,
  certificate,
};

/** A part is missing if the app closed before its first write. */
export type StoredState = Partial<Pick<RootState, 'account' | 'savedReplies'>>;

/** Brings a cache of any release to today's shape. One that has it already is left as it is. */
export function upgradeCache(stored: StoredState): StoredState {
  const replies = Object.entries(stored.savedReplies ?? {}).map(([key, reply]) => {
    const upgrade = UPGRADES[reply.endpointName];
    return [key, upgrade ? { ...reply, data: upgrade(reply.data as never) } : reply];
  });
  return {
    ...stored,
    savedReplies: Object.fromEntries(replies),
  };
}
