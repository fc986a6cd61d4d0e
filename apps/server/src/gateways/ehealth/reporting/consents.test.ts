import type { Consent } from '@medplum/fhirtypes';
import { ALL_PARTS, SECOND_MS } from '@portal/contract';
import { choose, GRANT, patientWithVisit, REVOKE } from '@portal/sandbox/testing/consenting';
import { partsSeen } from '@portal/sandbox/testing/sharing';
import { useWorld } from '@portal/sandbox/testing/world';
import { eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { consents } from '../../../db/tables';
import { FhirClient } from '../client';
import { createTransport } from '../transport';
import { reportConsent } from './consents';

const world = useWorld();

describe.each(['this release', 'release 0.1.0'])('a grant reported by %s', (release) => {
  async function deniedAtClinic() {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await choose(patient, doctor, GRANT);
    await world.advance(SECOND_MS);
    const entry = eq(consents.personId, patient.personId);
    const stored = () =>
      world.national.search<Consent>(`Consent?patient=Patient/${patient.personId}`);
    let grant: Consent & { id: string } = (await stored())[0]!;
    if (release === 'release 0.1.0') {
      await world.national.remove('Consent', grant.id);
      const id = createHash('sha256')
        .update(`${patient.personId} Practitioner/${doctor.doctorId}`)
        .digest('hex');
      grant = { ...grant, id, identifier: undefined };
      await world.db.update(consents).set({ reportedId: id }).where(entry);
    }
    await world.national.put({ ...grant, provision: { ...grant.provision, type: 'deny' } });
    await world.advance(SECOND_MS);
    return {
      entry,
      stored,
      choose: (choice: typeof GRANT) => choose(patient, doctor, choice).then(() => world.settle()),
      seen: () => partsSeen(doctor, visit),
    };
  }

  test.each(['granted', 'withdrawn'] as const)(
    'stays denied by a clinic when its entry is reported again as %s',
    async (state) => {
      const { entry, stored, seen } = await deniedAtClinic();
      // As a merge does, or the repeat of a report that failed.
      await world.db.update(consents).set({ state, reportAt: new Date() }).where(entry);
      await world.settle();
      expect(await stored()).toMatchObject([{ status: 'active', provision: { type: 'deny' } }]);
      expect(await seen()).toEqual([]);
    },
  );

  test('takes the patient’s later grant in place of a clinic’s denial', async () => {
    const { stored, seen, choose } = await deniedAtClinic();
    expect(await seen()).toEqual([]);
    await choose(GRANT);
    expect(await stored()).toMatchObject([{ provision: { type: 'permit' } }]);
    expect(await seen()).toEqual(ALL_PARTS);
  });

  test('takes the patient’s revocation in place of a clinic’s denial', async () => {
    const { stored, choose } = await deniedAtClinic();
    await choose(REVOKE);
    expect(await stored()).toMatchObject([{ extension: [{ valueBoolean: true }] }]);
  });
});

test('a denial entered between a report’s read and its write stays', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await choose(patient, doctor, GRANT);
  await world.advance(SECOND_MS);
  const [grant] = await world.national.search<Consent>(
    `Consent?patient=Patient/${patient.personId}`,
  );
  const { settings, log } = world.demo.portal.context;
  const transport = createTransport(settings.ehealth);
  const client = new FhirClient(settings.ehealth, log, undefined, {
    base: transport.base,
    async send(request) {
      if (request.method !== 'GET')
        await world.national.put({ ...grant!, provision: { ...grant!.provision, type: 'deny' } });
      return transport.send(request);
    },
  });

  const [entry] = await world.db
    .select()
    .from(consents)
    .where(eq(consents.personId, patient.personId));
  await expect(reportConsent(client, entry!)).rejects.toThrow('a consent changed');
  expect(await partsSeen(doctor, visit)).toEqual([]);
});
