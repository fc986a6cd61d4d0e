import { api, Me } from '@portal/contract';
import { z } from 'zod';
import saved from '@/testing/cache-0.1.0.json';
import { upgradeCache } from './upgrade-cache';

const paged = (reply) => z.object({ pages: z.array(reply) });
const REPLIES = {
  visits: paged(api.listVisits.reply),
  upcomingVisits: api.listVisits.reply,
  visit: api.readVisit.reply,
  physician: api.readPhysician.reply,
  consents: api.listConsents.reply,
  covidTests: paged(api.listCovidTests.reply),
  certificate: api.getCertificate.reply,
};

const faultsOf = (name, schema, data) =>
  (schema.safeParse(data).error?.issues ?? []).map(({ path }) => `${name}: ${path.join('.')}`);

test('the cache of 0.1.0 gains every field that replies have today', () => {
  const { account, savedReplies } = upgradeCache(saved);
  const replies = Object.values(savedReplies);
  expect(new Set(replies.map((reply) => reply.endpointName))).toEqual(
    new Set(Object.keys(REPLIES)),
  );
  expect([
    ...faultsOf('me', Me, account.me),
    ...replies.flatMap(({ endpointName: name, data }) => faultsOf(name, REPLIES[name], data)),
  ]).toEqual([]);
});

test('it loses nothing, and a second upgrade changes nothing', () => {
  const upgraded = upgradeCache(saved);
  expect(upgraded).toMatchObject({ account: saved.account, savedReplies: saved.savedReplies });
  expect(upgradeCache(upgraded)).toEqual(upgraded);
});
