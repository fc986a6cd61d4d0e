import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import { DayInput, SearchInput } from '../input';
import {
  Day,
  DirectoryText,
  GranteeType,
  idParams,
  Instant,
  NationalRef,
  personQuery,
} from '../model';
import { RecordPart } from '../record-parts';

/** The rule that decided whether a doctor sees a record. Only the patient's side is told it. */
export const AccessReason = z.enum([
  'cancelled',
  'granted',
  'revoked',
  'expired',
  'facility_granted',
  'facility_revoked',
  'facility_expired',
  'refused_elsewhere',
  'shared',
  'not_shared',
  'visit',
  'none',
]);
export type AccessReason = z.infer<typeof AccessReason>;

/** A guardian is never told that private entries are included. */
const scope = { parts: z.array(RecordPart), includePrivate: z.boolean() };

/** What a visit's doctor sees of the record at a given moment. */
export const VisitAccess = z.object({
  allowed: z.boolean(),
  reason: AccessReason,
  /** The last day with access. Null when access has no end, or there is none. */
  lastDay: Day.nullable(),
  ...scope,
});
export type VisitAccess = z.infer<typeof VisitAccess>;

export const ConsentKey = z.object({
  personId: NationalRef,
  granteeType: GranteeType,
  granteeId: NationalRef,
});
export type ConsentKey = z.infer<typeof ConsentKey>;

/** Every person and grantee have an id, so implicit access can be changed like a stored consent. */
export function consentId({ personId, granteeType, granteeId }: ConsentKey): string {
  return `${personId}~${granteeType}~${granteeId}`;
}

/** Null for a text that is not a consent's id. */
export function parseConsentId(id: string): ConsentKey | null {
  const [personId, granteeType, granteeId, ...rest] = id.split('~');
  const key = ConsentKey.safeParse({ personId, granteeType, granteeId });
  return key.success && rest.length === 0 ? key.data : null;
}

const ConsentVisit = z.object({ id: z.string(), start: Instant, doctorName: DirectoryText });
const VisitWithAccess = ConsentVisit.extend({
  end: Instant,
  allowed: z.boolean(),
  allowedOnDay: z.boolean(),
  /** What its doctor sees through it now. */
  ...scope,
  /** A sharing choice decides or limits this visit. A new grant to its doctor would replace that. */
  hasSharing: z.boolean(),
});
export type VisitWithAccess = z.infer<typeof VisitWithAccess>;
const NamedDoctor = z.object({ id: z.string(), name: DirectoryText });

export const Consent = z.object({
  id: z.string(),
  personId: z.string(),
  granteeType: GranteeType,
  granteeId: z.string(),
  /** What was chosen, or follows from a visit. It stays true past `until`; `access` does not. */
  granted: z.boolean(),
  until: Day.nullable(),
  version: z.int(),

  name: DirectoryText,
  specialty: z.string().nullable(),
  specialtyCode: z.string().nullable(),
  /** A doctor's facility, or a facility's city. */
  place: DirectoryText,

  access: z.boolean(),
  reason: AccessReason,
  lastDay: Day.nullable(),
  /** The most that can be seen now, through any visit. */
  ...scope,
  /** What the entry itself grants or last granted. `live` is false once it opens nothing. */
  entry: z.object({ ...scope, live: z.boolean() }).nullable(),
  /** When a refusal that was recorded outside the portal, and still applies, was made. */
  refusedElsewhereAt: Instant.nullable(),
  /** True when the patient has made no choice about this grantee itself. */
  implicit: z.boolean(),
  changedAt: Instant.nullable(),
  /** A grant to a doctor with whom there is no visit, and so no page on which to read. */
  awaitsVisit: z.boolean(),
  /** The facility whose entry a doctor follows, or that the doctor's own entry overrides. */
  facilityName: DirectoryText.nullable(),
  /** A facility's doctors whose own entry says the opposite. */
  exceptions: z.array(NamedDoctor),
  /** Coming and just finished visits, soonest first, with access now and on the day. */
  visits: z.array(VisitWithAccess),
  /** Older visits that still open the record, or have sharing: the latest of each kind. */
  earlierVisits: z.array(VisitWithAccess),
  /** What a revocation would do: visits that lose access, and doctors whose grant is withdrawn. */
  onRevoke: z.object({ visits: z.array(ConsentVisit), doctors: z.array(NamedDoctor) }),
});
export type Consent = z.infer<typeof Consent>;

/** A doctor's open request. Sharing for its visit answers it, and so does granting its `consent`. */
export const AccessRequest = z.object({
  visitId: z.string(),
  start: Instant,
  end: Instant,
  /** The parts that the doctor did not see when asking. */
  parts: z.array(RecordPart),
  consent: Consent,
});
export type AccessRequest = z.infer<typeof AccessRequest>;

/** Always one page: whoever has access must never be hidden behind "more". */
export const ConsentList = pageOf(Consent).extend({
  requests: z.array(AccessRequest),
  /** When a refusal of every doctor was recorded outside the portal, if one stands. */
  everybodyRefusedAt: Instant.nullable(),
});
export type ConsentList = z.infer<typeof ConsentList>;

export const MAX_GRANTEE_MATCHES = 30;

/** `own` marks the patient's physician and clinic, and those of their visits and consents. */
export const GranteeMatch = Consent.extend({ own: z.boolean() });
export type GranteeMatch = z.infer<typeof GranteeMatch>;

export const AccessLogKind = z.enum([
  'read',
  'refused',
  'granted',
  'revoked',
  'withdrawn',
  'expired',
  'requested',
  'declined',
  'shared',
  'refused_elsewhere',
  'made_private',
  'made_visible',
]);
export type AccessLogKind = z.infer<typeof AccessLogKind>;

export const AccessLogEntry = z.object({
  id: z.string(),
  kind: AccessLogKind,
  at: Instant,
  /** The doctor, patient or guardian who acted. For an expiry or an outside refusal, whose access ended. */
  actorName: DirectoryText,
  byCaller: z.boolean(),
  /** Null for a line about a private entry, and for an outside refusal of everybody. */
  granteeType: GranteeType.nullable(),
  granteeId: z.string().nullable(),
  granteeName: DirectoryText.nullable(),
  /** Where the doctor worked at the time. */
  facilityName: DirectoryText.nullable(),
  until: Day.nullable(),
  /** What was read, granted, shared or asked for. */
  ...scope,
  /** How many reads or refusals this line stands for, and when the last one was. */
  count: z.int(),
  lastAt: Instant,
});
export type AccessLogEntry = z.infer<typeof AccessLogEntry>;

/**
 * `closed` is a request that was allowed, or a visit for which it is too late to ask. A declined one
 * stays `asked`: the doctor is not told of a patient's refusal.
 */
export const AccessRequestState = z.object({ state: z.enum(['available', 'asked', 'closed']) });
export type AccessRequestState = z.infer<typeof AccessRequestState>;

export const ConsentChoice = z.object({
  granted: z.boolean(),
  /** The last day with access. Null is no end; left out, a live grant keeps its date. */
  until: DayInput.nullable().optional(),
  /** Left out, a live grant keeps its parts and any other gets all four. */
  parts: z.array(RecordPart).max(20).optional(),
  /** Only the patient can set it, and only for a doctor. Left out, a live grant keeps it. */
  includePrivate: z.boolean().optional(),
  /** The version that the caller saw. A grant is refused when the entry has changed since. */
  version: z.int().min(0).optional(),
});
export type ConsentChoice = z.infer<typeof ConsentChoice>;

/** What the doctor sees for one visit. No parts is no access. */
export const SharingChoice = z.object({
  parts: z.array(RecordPart).max(20),
  includePrivate: z.boolean().optional(),
  /** Also limits every other visit through which this doctor sees more. */
  narrowOthers: z.boolean().optional(),
});
export type SharingChoice = z.infer<typeof SharingChoice>;

const consentParams = z.object({ id: z.string() });

export const consentApi = {
  listConsents: endpoint({
    method: 'GET',
    path: '/consents',
    audience: 'patient',
    summary: 'Who can and cannot see a record, and who asks to',
    query: z.object(personQuery),
    reply: ConsentList,
  }),
  setConsent: endpoint({
    method: 'POST',
    path: '/consents',
    audience: 'patient',
    summary: 'Make or update the one entry for a doctor or facility',
    query: z.object(personQuery),
    body: ConsentChoice.extend({ ...ConsentKey.shape, ...personQuery }),
    reply: Consent,
  }),
  readConsent: endpoint({
    method: 'GET',
    path: '/consents/:id',
    audience: 'patient',
    summary: 'Where one doctor or facility stands, with or without an entry',
    params: consentParams,
    reply: Consent,
  }),
  updateConsent: endpoint({
    method: 'PUT',
    path: '/consents/:id',
    audience: 'patient',
    summary: 'Grant, revoke, or change the parts or the end date',
    params: consentParams,
    body: ConsentChoice,
    reply: Consent,
  }),
  shareVisit: endpoint({
    method: 'PUT',
    path: '/visits/:id/sharing',
    audience: 'patient',
    summary: 'Choose the parts of the record that the doctor sees for one visit',
    params: idParams,
    body: SharingChoice,
    reply: VisitAccess,
  }),
  searchGrantees: endpoint({
    method: 'GET',
    path: '/grantees',
    audience: 'patient',
    summary: 'Find doctors and facilities to grant access to, the patient’s own first',
    query: z.object({ ...personQuery, q: SearchInput.default('') }),
    reply: pageOf(GranteeMatch),
  }),
  listAccessLog: endpoint({
    method: 'GET',
    path: '/access-log',
    audience: 'patient',
    summary: 'Reads, refusals and changes of consent, newest first',
    query: z.object({ ...personQuery, ...pageQuery, doctorId: NationalRef.optional() }),
    reply: pageOf(AccessLogEntry),
  }),
  checkRecord: endpoint({
    method: 'GET',
    path: '/visits/:id/record-check',
    audience: 'doctor',
    summary: 'Whether a record on the screen may stay there; not logged',
    params: idParams,
    reply: z.object({
      open: z.boolean(),
      /** Changes whenever the doctor's view of the record may have. */
      revision: z.string(),
    }),
  }),
  getAccessRequest: endpoint({
    method: 'GET',
    path: '/visits/:id/access-request',
    audience: 'doctor',
    summary: 'Whether access can still be asked for',
    params: idParams,
    reply: AccessRequestState,
  }),
  requestAccess: endpoint({
    method: 'POST',
    path: '/visits/:id/access-request',
    audience: 'doctor',
    summary: 'Ask the patient for the parts that are not shared, once per visit',
    params: idParams,
    reply: AccessRequestState,
  }),
  declineAccessRequest: endpoint({
    method: 'POST',
    path: '/visits/:id/access-request/decline',
    audience: 'patient',
    summary: 'Decline a doctor’s request',
    params: idParams,
  }),
};
