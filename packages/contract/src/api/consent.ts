import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import { DayInput, SearchInput } from '../input';
import { Day, GranteeType, idParams, Instant, NationalRef, personQuery } from '../model';

/** The rule that decided whether a doctor sees a record. Only the patient's side is told it. */
export const AccessReason = z.enum([
  'cancelled',
  'granted',
  'revoked',
  'expired',
  'facility_granted',
  'facility_revoked',
  'facility_expired',
  'visit',
  'none',
]);
export type AccessReason = z.infer<typeof AccessReason>;

/** Whether a visit's doctor sees the record at a given moment. */
export const VisitAccess = z.object({
  allowed: z.boolean(),
  reason: AccessReason,
  /** The last day with access. Null when access has no end, or there is none. */
  lastDay: Day.nullable(),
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

const ConsentVisit = z.object({ id: z.string(), start: Instant, doctorName: z.string() });
const NamedDoctor = z.object({ id: z.string(), name: z.string() });

export const Consent = z.object({
  id: z.string(),
  personId: z.string(),
  granteeType: GranteeType,
  granteeId: z.string(),
  /** What was chosen, or follows from a visit. It stays true past `until`; `access` does not. */
  granted: z.boolean(),
  until: Day.nullable(),
  version: z.int(),

  name: z.string(),
  specialty: z.string().nullable(),
  specialtyCode: z.string().nullable(),
  /** A doctor's facility, or a facility's city. */
  place: z.string(),

  access: z.boolean(),
  reason: AccessReason,
  lastDay: Day.nullable(),
  /** True when the patient has made no choice about this grantee itself. */
  implicit: z.boolean(),
  changedAt: Instant.nullable(),
  /** A grant to a doctor with whom there is no visit, and so no page on which to read. */
  awaitsVisit: z.boolean(),
  /** The facility whose entry a doctor follows, or that the doctor's own entry overrides. */
  facilityName: z.string().nullable(),
  /** A facility's doctors whose own entry says the opposite. */
  exceptions: z.array(NamedDoctor),
  /** Coming and just finished visits, soonest first, with access now and on the day. */
  visits: z.array(ConsentVisit.extend({ allowed: z.boolean(), allowedOnDay: z.boolean() })),
  /** What a revocation would do: visits that lose access, and doctors whose grant is withdrawn. */
  onRevoke: z.object({ visits: z.array(ConsentVisit), doctors: z.array(NamedDoctor) }),
});
export type Consent = z.infer<typeof Consent>;

/** A doctor's open request. Granting its `consent` allows it. */
export const AccessRequest = z.object({ visitId: z.string(), start: Instant, consent: Consent });
export type AccessRequest = z.infer<typeof AccessRequest>;

/** Always one page: whoever has access must never be hidden behind "more". */
export const ConsentList = pageOf(Consent).extend({
  requests: z.array(AccessRequest),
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
]);
export type AccessLogKind = z.infer<typeof AccessLogKind>;

export const AccessLogEntry = z.object({
  id: z.string(),
  kind: AccessLogKind,
  at: Instant,
  /** The doctor, patient or guardian who acted. For an expiry, whose access ended. */
  actorName: z.string(),
  byCaller: z.boolean(),
  granteeType: GranteeType.nullable(),
  granteeId: z.string().nullable(),
  granteeName: z.string().nullable(),
  /** Where the doctor worked at the time. */
  facilityName: z.string().nullable(),
  until: Day.nullable(),
  /** How many reads or refusals this line stands for, and when the last one was. */
  count: z.int(),
  lastAt: Instant,
});
export type AccessLogEntry = z.infer<typeof AccessLogEntry>;

/** A declined request stays `asked`: the doctor is not told of a patient's refusal. */
export const AccessRequestState = z.object({ state: z.enum(['available', 'asked', 'closed']) });
export type AccessRequestState = z.infer<typeof AccessRequestState>;

export const ConsentChoice = z.object({
  granted: z.boolean(),
  /** The last day with access. Null is no end; left out, a live grant keeps its date. */
  until: DayInput.nullable().optional(),
  /** The version that the caller saw. A grant is refused when the entry has changed since. */
  version: z.int().min(0).optional(),
});
export type ConsentChoice = z.infer<typeof ConsentChoice>;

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
  updateConsent: endpoint({
    method: 'PUT',
    path: '/consents/:id',
    audience: 'patient',
    summary: 'Grant, revoke or change the end date',
    params: z.object({ id: z.string() }),
    body: ConsentChoice,
    reply: Consent,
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
    query: z.object({ ...personQuery, ...pageQuery }),
    reply: pageOf(AccessLogEntry),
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
    summary: 'Ask the patient for access, once per visit',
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
