import type { Appointment, Consent, Invoice } from '@medplum/fhirtypes';
import { api, MINUTE_MS } from '@portal/contract';
import { choose, GRANT, REVOKE } from '@portal/sandbox/testing/consenting';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { useWorld } from '@portal/sandbox/testing/world';
import { eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { consents, invoices, visits } from '../../../db/tables';
import { isOwnDenial } from '../../../gateways/ehealth/reporting/own-reports';
import { about, bookedVisit, read } from '../testing/bookings';
import { appointmentsOf, rejectionOf, slotStatus } from '../testing/clinic';

const world = useWorld();

async function bookPayRevoke() {
  const { patient, doctor, visit } = await bookedVisit(world);
  await payInvoice(world, patient, visit.invoiceId!);
  await choose(patient, doctor, REVOKE);
  await world.settle();
  const about = `Patient/${patient.personId}`;
  const held = async () => ({
    appointments: await world.national.search<Appointment>(`Appointment?patient=${about}`),
    invoices: await world.national.search<Invoice>(`Invoice?subject=${about}`),
    consents: await world.national.search<Consent>(`Consent?patient=${about}`),
  });
  return { patient, doctor, visit, held };
}

test('a booking, a payment and a revocation arrive, and each later report replaces the last', async () => {
  const { patient, doctor, visit, held } = await bookPayRevoke();
  const first = await held();
  expect(first).toMatchObject({
    appointments: [{ status: 'booked', slot: [{ reference: `Slot/${visit.slotId}` }] }],
    invoices: [
      {
        status: 'balanced',
        extension: [
          { valueCode: 'paid' },
          { valueReference: { identifier: first.appointments[0]?.identifier?.[0] } },
        ],
      },
    ],
    consents: [{ status: 'active', provision: { type: 'deny' } }],
  });
  expect(isOwnDenial(first.consents[0]!, [patient.personId])).toBe(true);

  await choose(patient, doctor, GRANT);
  await patient.call(api.cancelVisit, about(visit));
  await world.settle();
  expect(await held()).toMatchObject({
    appointments: [{ id: first.appointments[0]!.id, status: 'cancelled' }],
    invoices: [
      {
        id: first.invoices[0]!.id,
        status: 'cancelled',
        extension: [{ valueCode: 'refunded' }, {}],
      },
    ],
    consents: [{ id: first.consents[0]!.id, provision: { type: 'permit' } }],
  });
});

test('a rejected report is set aside with its code, and tried again when its visit changes', async () => {
  const { patient, visit } = await bookedVisit(world);
  await world.settle();
  const [appointment] = await appointmentsOf(world, visit);
  // The server validates what we write back, and with it what it was given unchecked.
  await world.national.put({ ...appointment!, priority: 'urgent' } as never);
  await patient.call(api.cancelVisit, about(visit));
  await world.advance(5 * MINUTE_MS);
  expect(await rejectionOf(world, visit)).toBe('400:structure');
  const failures = world.logLines.filter(
    (line) => line.includes(visit.id) && line.includes('will be retried'),
  );
  expect(failures).toEqual([]);

  await world.national.put(appointment!);
  await world.sync();
  expect(await rejectionOf(world, visit)).toBeNull();
  expect(await appointmentsOf(world, visit)).toMatchObject([{ status: 'cancelled' }]);
});

describe('what release 0.1.0 left', () => {
  /** Puts both sides as they stand after the migration. */
  async function upgraded({ delivered }: { delivered: boolean }) {
    const people = await bookPayRevoke();
    const { patient, doctor, visit, held } = people;
    const consentId = createHash('sha256')
      .update(`${patient.personId} Practitioner/${doctor.doctorId}`)
      .digest('hex');
    const oldIds = { Appointment: visit.id, Invoice: visit.invoiceId!, Consent: consentId };
    for (const resource of Object.values(await held()).flat()) {
      await world.national.remove(resource.resourceType, resource.id);
      if (delivered)
        await world.national.put({
          ...resource,
          id: oldIds[resource.resourceType],
          identifier: undefined,
        });
    }
    await world.national.updateSlot(visit.slotId, { withdrawn: false });
    async function report() {
      const reportAt = new Date();
      await world.db
        .update(invoices)
        .set({ reportedId: oldIds.Invoice, reportAt })
        .where(eq(invoices.visitId, visit.id));
      await world.db
        .update(consents)
        .set({ reportedId: consentId, reportAt })
        .where(eq(consents.personId, patient.personId));
      await world.db
        .update(visits)
        .set({ reportedId: visit.id, reportAt })
        .where(eq(visits.id, visit.id));
      await world.settle();
    }
    return { ...people, oldIds, report };
  }

  test('stays ours at its old ids, and its Slot is claimed', async () => {
    const { patient, visit, held, oldIds, report } = await upgraded({ delivered: true });
    expect(isOwnDenial((await held()).consents[0]!, [patient.personId])).toBe(true);
    await report();
    expect(await held()).toMatchObject({
      appointments: [{ id: oldIds.Appointment, identifier: [{ value: visit.id }] }],
      invoices: [{ id: oldIds.Invoice, identifier: [{}] }],
      consents: [{ id: oldIds.Consent, identifier: [{}] }],
    });
    expect(await slotStatus(world, visit.slotId)).toBe('busy');
  });

  test('arrives now if it never did', async () => {
    const { visit, held, report } = await upgraded({ delivered: false });
    await report();
    expect(await held()).toMatchObject({ appointments: [{}], invoices: [{}], consents: [{}] });
    expect(await slotStatus(world, visit.slotId)).toBe('busy');
  });

  test('is not cancelled when the desk has sold its slot too', async () => {
    const { patient, visit, report } = await upgraded({ delivered: true });
    await world.national.desk.book(visit.slotId);
    await report();
    await world.sync();
    expect(await read(patient, visit)).toMatchObject({ status: 'booked', confirmed: true });
    expect(await rejectionOf(world, visit)).toBe('conflict:slot');
  });
});
