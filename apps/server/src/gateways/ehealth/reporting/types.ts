import type { ServiceType, VisitStatus } from '@portal/contract';
import type { Changes, ConsentReport, InvoiceReport } from '../types';

/** An Appointment, whoever wrote it. */
export interface NationalAppointment {
  id: string;
  /** The visit that it reports, if it carries our identifier. */
  visitId: string | null;
  /** `arrived` is a booking whose patient has come. `other` has no counterpart in the portal. */
  status: VisitStatus | 'arrived' | 'other';
  /** It occupies its slots. */
  live: boolean;
  slotIds: string[];
  start: Date | null;
  end: Date | null;
  personId: string | null;
  doctorIds: string[];
  changedAt: Date | null;
}

export type SlotStatus = 'free' | 'busy' | 'unavailable';

export interface SharedSlot {
  id: string;
  /** `unknown` is a slot that cannot be found or read. */
  status: SlotStatus | 'deleted' | 'unknown';
  start: Date | null;
  end: Date | null;
  /** Its live Appointments, apart from that of the visit asked about. */
  rivals: NationalAppointment[];
}

export interface VisitReport {
  personId: string;
  doctorId: string;
  /** Null for a visit that took place without ever holding its slot. */
  slotId: string | null;
  serviceType: ServiceType;
  status: VisitStatus;
  start: Date;
  end: Date;
}

export interface BookingQuery {
  visitId: string;
  appointmentId: string | null;
  slotIds: string[];
  /** Nothing has been sent yet, which saves looking for the Appointment beyond these slots. */
  isFirstTry: boolean;
}

export interface BookingChanges {
  /** Null leaves the Appointment as it is. */
  visit: VisitReport | null;
  slots: Map<string, SlotStatus>;
}

/** What the national system holds about one visit. */
export interface NationalBooking {
  appointment: NationalAppointment | 'deleted' | null;
  /** Those asked for, and those that the Appointment names. */
  slots: SharedSlot[];
  /** Stores all of the changes, or none if anything that they touch has changed since it was read. */
  save(changes: BookingChanges): Promise<{ appointmentId: string | null } | 'outdated'>;
}

export interface ReportKey {
  /** Our identifier for the report. */
  reportId: string;
  /** The id under which release 0.1.0 may have delivered it. */
  reportedId: string | null;
}

/** A write throws a Rejection when the national system refuses it for good. */
export interface ReportingGateway {
  readBooking(query: BookingQuery): Promise<NationalBooking>;
  /** Starts from the present when `mark` is null. */
  changedAppointments(mark: string | null): AsyncIterable<Changes<NationalAppointment>>;
  /** Those of these Appointments whose deletion the system confirms. */
  deletedAppointments(ids: string[]): Promise<string[]>;
  /** A report replaces the last one about the same object, unless that now holds a later refusal. */
  reportConsent(consent: ConsentReport & ReportKey): Promise<void>;
  reportInvoice(invoice: InvoiceReport & ReportKey): Promise<void>;
}
