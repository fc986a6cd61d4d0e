import type { Slot } from '@medplum/fhirtypes';
import { api } from '@portal/contract';
import { useWorld } from '@portal/sandbox/testing/world';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { visits } from '../../../db/tables';

const world = useWorld();

test.each([{ status: undefined }, { status: 'open' }, { start: 'soon' }])(
  'a claim that finds its Slot with %o goes to the operator, and cancels nothing',
  async (fault) => {
    const patient = await world.patient();
    const slotId = await world.slot(await world.national.addDoctor());
    const [slot] = await world.national.search<Slot>(`Slot?_id=${slotId}`);
    await world.national.put({ ...slot, ...fault } as Slot);
    const { id } = await patient.call(api.bookVisit, { body: { slotId } });
    await world.settle();
    expect(await world.db.select().from(visits).where(eq(visits.id, id))).toMatchObject([
      { status: 'booked', confirmed: false, reportRejection: 'conflict:slot' },
    ]);
  },
);
