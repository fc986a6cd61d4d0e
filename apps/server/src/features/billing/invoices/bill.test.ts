import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';
import { bookedVisit } from '../../visits/testing/bookings';
import { lockBill } from './bill';

const world = useWorld();

test.runIf(onPostgres)('a bill that has changed hands is locked under its new owner', async () => {
  const [{ visit }, formerOwner] = [await bookedVisit(world), await world.patient()];
  const { database, portal } = world.demo;
  await world.settle();

  await portal.context.transact(async (tx) => {
    await lockBill(tx, { id: visit.invoiceId!, personId: formerOwner.personId });
    const { rowCount: unlocked } = await database.pool.query(
      'select from persons where id = $1 for no key update skip locked',
      [visit.personId],
    );
    expect(unlocked).toBe(0);
  });
});
