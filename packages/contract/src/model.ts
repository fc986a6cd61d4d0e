import { z } from 'zod';

/** An id given by the national system, in any form that FHIR allows. */
export const NationalRef = z.string().regex(/^[A-Za-z0-9.-]{1,64}$/);
/** An id given by the portal. */
export const PortalId = z.guid();
/** An ISO 8601 instant in UTC, in replies. */
export const Instant = z.string().meta({ format: 'date-time' });
/** A `YYYY-MM-DD` day in Yerevan, in replies. */
export const Day = z.string().meta({ format: 'date' });

/** A doctor's or clinic's name, town or address. A reply has it in the reader's script, if recorded. */
export const DirectoryText = z.string();

export const idParams = z.object({ id: PortalId });
/** Spread into the query of every call about a person. It defaults to the caller. */
export const personQuery = { personId: NationalRef.optional() };

export const Language = z.enum(['en', 'hy', 'ru']);
export type Language = z.infer<typeof Language>;
export const Role = z.enum(['patient', 'doctor']);
export type Role = z.infer<typeof Role>;
export const Sex = z.enum(['male', 'female', 'other', 'unknown']);
export type Sex = z.infer<typeof Sex>;
export const Relation = z.enum(['child', 'ward', 'other']);
export type Relation = z.infer<typeof Relation>;

/** A guardian of kind `other` may see visits, book and pay, but not see records or consents. */
export function seesRecords(relation: Relation | 'self'): boolean {
  return relation !== 'other';
}

export const ServiceType = z.enum(['primary', 'consultation', 'lab', 'instrumental']);
export type ServiceType = z.infer<typeof ServiceType>;
export const VisitStatus = z.enum(['booked', 'cancelled', 'completed', 'no_show']);
export type VisitStatus = z.infer<typeof VisitStatus>;
export const InvoiceStatus = z.enum(['unpaid', 'pending', 'paid', 'failed']);
export type InvoiceStatus = z.infer<typeof InvoiceStatus>;
export const RefundStatus = z.enum(['pending', 'done']);
export type RefundStatus = z.infer<typeof RefundStatus>;
export const GranteeType = z.enum(['doctor', 'facility']);
export type GranteeType = z.infer<typeof GranteeType>;
export const NotificationKind = z.enum(['reminder', 'result', 'payment', 'consent']);
export type NotificationKind = z.infer<typeof NotificationKind>;

export const Person = z.object({
  id: z.string(),
  nationalId: z.string().nullable(),
  firstName: z.string(),
  lastName: z.string(),
  birthDate: Day.nullable(),
  sex: Sex,
  address: z.string(),
  enrolledPhysicianId: z.string().nullable(),
});
export type Person = z.infer<typeof Person>;

export const Facility = z.object({
  id: z.string(),
  name: DirectoryText,
  city: DirectoryText,
  address: DirectoryText,
});
export type Facility = z.infer<typeof Facility>;

export const Doctor = z.object({
  id: z.string(),
  name: DirectoryText,
  specialty: z.string(),
  /** SNOMED CT; it lets the app word a specialty that it knows in the user's language. */
  specialtyCode: z.string().nullable(),
  facilityId: z.string(),
});
export type Doctor = z.infer<typeof Doctor>;

/** A named test or scan. Consultations and primary care have none. */
export const Service = z.object({ code: z.string(), name: z.string() });
export type Service = z.infer<typeof Service>;

export const Slot = z.object({
  id: z.string(),
  providerId: z.string(),
  start: Instant,
  end: Instant,
  serviceType: ServiceType,
  price: z.int(),
  free: z.boolean(),
});
export type Slot = z.infer<typeof Slot>;

export function fullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`.trim();
}
