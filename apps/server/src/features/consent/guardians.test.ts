import { after, ALL_PARTS, api, DAY_MS } from '@portal/contract';
import {
  activity,
  addGuardian,
  bookFree,
  choose,
  GRANT,
  idOf,
  patientWithVisit,
} from '@portal/sandbox/testing/consenting';
import { share } from '@portal/sandbox/testing/sharing';
import { useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';

const world = useWorld();

/** All that a guardian sees after each time that they save what a doctor already seems to have. */
async function seenByGuardian(includePrivate: boolean) {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const { personId } = patient;
  const guardian = await addGuardian(world, patient);
  await choose(patient, doctor, { ...GRANT, includePrivate });
  await bookFree(world, patient, doctor, { start: after(visit.start, DAY_MS) });
  await share(patient, visit, { parts: ALL_PARTS, includePrivate });

  const read = () => guardian.call(api.readConsent, { params: { id: idOf(personId, doctor) } });
  const first = await read();
  const seen: object[] = [];
  for (const save of [
    () => share(guardian, visit, { parts: ALL_PARTS, narrowOthers: true }),
    () => choose(guardian, doctor, GRANT, personId),
  ]) {
    await save();
    const { changedAt, version, visits } = await read();
    seen.push({
      log: (await activity(guardian, personId)).map(({ kind }) => kind),
      changed: changedAt !== first.changedAt,
      sharings: visits.map(({ hasSharing }) => hasSharing),
      version,
    });
  }
  return seen;
}

test('a guardian’s save has the same visible effects whether or not private entries were included', async () => {
  expect(await seenByGuardian(true)).toEqual(await seenByGuardian(false));
});
