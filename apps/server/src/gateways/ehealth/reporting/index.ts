import { FhirClient } from '../client';
import { toConsent, toInvoice } from './resources';
import { changedAppointments, deletedAppointments } from './appointments';
import { readBooking } from './bookings';
import { bundling } from './bundling';
import type { ReportingGateway } from './types';
import { putReport } from './writes';

export function createReportingGateway(client: FhirClient): ReportingGateway {
  const bundled = new FhirClient(
    client.settings,
    client.log,
    undefined,
    bundling(client.transport),
  );
  return {
    readBooking: (query) => readBooking(bundled, query),
    changedAppointments: (mark) => changedAppointments(client, mark),
    deletedAppointments: (ids) => deletedAppointments(client, ids),
    reportConsent: (consent) => putReport(bundled, toConsent(consent), consent),
    reportInvoice: (invoice) => putReport(bundled, toInvoice(invoice), invoice),
  };
}
