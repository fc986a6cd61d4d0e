import type { FhirClient } from '../client';
import { toConsent, toInvoice } from './resources';
import { changedAppointments, deletedAppointments } from './appointments';
import { readBooking } from './bookings';
import type { ReportingGateway } from './types';
import { putReport } from './writes';

export function createReportingGateway(client: FhirClient): ReportingGateway {
  return {
    readBooking: (query) => readBooking(client, query),
    changedAppointments: (mark) => changedAppointments(client, mark),
    deletedAppointments: (ids) => deletedAppointments(client, ids),
    reportConsent: (consent) => putReport(client, toConsent(consent), consent),
    reportInvoice: (invoice) => putReport(client, toInvoice(invoice), invoice),
  };
}
