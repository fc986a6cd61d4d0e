import type { CodeableConcept, Coding, Consent, Invoice } from '@medplum/fhirtypes';
import type { RecordPart } from '@portal/contract';
import { EXTENSION, SYSTEM, TERMINOLOGY } from '../codes';
import { reportIdentifier } from './own-reports';
import type { ConsentReport, InvoiceReport } from '../types';

const RESOURCE_TYPES = 'http://hl7.org/fhir/resource-types';

/** The complaint is kept by the portal alone, so no FHIR resource stands for it. */
const PART_CLASS: Record<RecordPart, Coding> = {
  allergies: { system: RESOURCE_TYPES, code: 'AllergyIntolerance' },
  diagnoses: { system: RESOURCE_TYPES, code: 'Condition' },
  recentVisits: { system: RESOURCE_TYPES, code: 'Encounter' },
  complaint: { system: 'urn:national-patient-health:record-part', code: 'complaint' },
};

export function concept(system: string, code: string, display?: string): CodeableConcept {
  return { coding: [{ system, code, display }] };
}

/** A revocation is an active denial: an inactive grant would leave other grounds for access open. */
export function toConsent(consent: ConsentReport): Consent {
  const { personId, granteeType, granteeId, state, until, parts } = consent;
  const grantee = `${granteeType === 'doctor' ? 'Practitioner' : 'Organization'}/${granteeId}`;
  const denied = state === 'revoked';
  return {
    resourceType: 'Consent',
    extension: denied ? [{ url: EXTENSION.revokedInPortal, valueBoolean: true }] : undefined,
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
      class: denied ? undefined : parts.map((part) => PART_CLASS[part]),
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

export function toInvoice(invoice: InvoiceReport): Invoice {
  // The Appointment may not have arrived yet, and so have no id.
  const visit = { type: 'Appointment' as const, identifier: reportIdentifier(invoice.visitId) };
  return {
    resourceType: 'Invoice',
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
