import { FhirClient } from '../client';
import { changedAppointments, deletedAppointments } from './appointments';
import { readBooking } from './bookings';
import { bundling } from './bundling';
import { reportConsent } from './consents';
import { toInvoice } from './resources';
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
    reportConsent: (consent) => reportConsent(bundled, consent),
    reportInvoice: (invoice) => putReport(bundled, toInvoice(invoice), invoice),
  };
}
