import type { Appointment, CodeableConcept, Invoice } from '@medplum/fhirtypes';
import type { VisitStatus } from '@portal/contract';
import { createHash } from 'node:crypto';
import type { Stored } from './client';
import { EXTENSION, SYSTEM } from './codes';
import type { ConsentReport, InvoiceReport, VisitReport } from './types';

const TERMINOLOGY = 'http://terminology.hl7.org/CodeSystem';

const APPOINTMENT_STATUS: Record<VisitStatus, Appointment['status']> = {
  booked: 'booked',
  cancelled: 'cancelled',
  completed: 'fulfilled',
  no_show: 'noshow',
};

export function concept(system: string, code: string, display?: string): CodeableConcept {
  return { coding: [{ system, code, display }] };
}

export function toAppointment(visit: VisitReport): Stored<'Appointment'> {
  return {
    resourceType: 'Appointment',
    id: visit.id,
    status: APPOINTMENT_STATUS[visit.status],
    serviceCategory: [concept(SYSTEM.serviceType, visit.serviceType)],
    start: visit.start.toISOString(),
    end: visit.end.toISOString(),
    slot: [{ reference: `Slot/${visit.slotId}` }],
    participant: [`Patient/${visit.personId}`, `Practitioner/${visit.doctorId}`].map(
      (reference) => ({ actor: { reference }, status: 'accepted' }),
    ),
  };
}

/** A revocation is an active denial: an inactive grant would leave other grounds for access open. */
export function toConsent(consent: ConsentReport): Stored<'Consent'> {
  const { personId, granteeType, granteeId, state, until } = consent;
  const grantee = `${granteeType === 'doctor' ? 'Practitioner' : 'Organization'}/${granteeId}`;
  const denied = state === 'revoked';
  return {
    resourceType: 'Consent',
    id: createHash('sha256').update(`${personId} ${grantee}`).digest('hex'),
    status: state === 'withdrawn' ? 'inactive' : 'active',
    scope: concept(`${TERMINOLOGY}/consentscope`, 'patient-privacy'),
    category: [concept(SYSTEM.loinc, '59284-0')],
    patient: { reference: `Patient/${personId}` },
    dateTime: consent.changedAt.toISOString(),
    policyRule: concept(SYSTEM.actCode, denied ? 'OPTOUT' : 'OPTIN'),
    provision: {
      type: denied ? 'deny' : 'permit',
      period: until && !denied ? { end: until } : undefined,
      actor: [
        {
          role: concept(`${TERMINOLOGY}/v3-ParticipationType`, 'IRCP'),
          reference: { reference: grantee },
        },
      ],
      action: [concept(`${TERMINOLOGY}/consentaction`, 'access')],
    },
  };
}

function paymentState({ refund, voided, status }: InvoiceReport): string {
  if (refund) return refund === 'pending' ? 'refund-pending' : 'refunded';
  return voided ? 'voided' : status;
}

function invoiceStatus({ refund, voided, status }: InvoiceReport): Invoice['status'] {
  if (refund || voided) return 'cancelled';
  return status === 'paid' ? 'balanced' : 'issued';
}

export function toInvoice(invoice: InvoiceReport): Stored<'Invoice'> {
  const visit = { reference: `Appointment/${invoice.visitId}` };
  return {
    resourceType: 'Invoice',
    id: invoice.id,
    extension: [
      { url: EXTENSION.paymentState, valueCode: paymentState(invoice) },
      { url: EXTENSION.appointment, valueReference: visit },
    ],
    status: invoiceStatus(invoice),
    subject: { reference: `Patient/${invoice.personId}` },
    date: invoice.createdAt.toISOString(),
    totalGross: { value: invoice.amountAmd, currency: 'AMD' },
  };
}
