import { api, Me } from '@portal/contract';
import { z } from 'zod';
import { storedCaches } from '@/testing/stored-caches';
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
  notifications: paged(api.listNotifications.reply),
  unread: api.countUnread.reply,
  help: api.readHelp.reply,
};

const faultsOf = (name, schema, data) =>
  (schema.safeParse(data).error?.issues ?? []).map(({ path }) => `${name}: ${path.join('.')}`);

test('the latest cache has every kind of reply', () => {
  const replies = Object.values(storedCaches.at(-1).saved.savedReplies);
  expect(new Set(replies.map((reply) => reply.endpointName))).toEqual(
    new Set(Object.keys(REPLIES)),
  );
});

describe.each(storedCaches)('the cache of $release', ({ saved }) => {
  test('gains every field that replies have today', () => {
    const { account, savedReplies } = upgradeCache(saved);
    const replies = Object.values(savedReplies);
    expect(Object.keys(savedReplies)).toEqual(Object.keys(saved.savedReplies));
    expect([
      ...faultsOf('me', Me, account.me),
      ...replies.flatMap(({ endpointName: name, data }) => faultsOf(name, REPLIES[name], data)),
    ]).toEqual([]);
  });

  test('loses nothing, and a second upgrade changes nothing', () => {
    const upgraded = upgradeCache(saved);
    expect(upgraded).toMatchObject({ account: saved.account, savedReplies: saved.savedReplies });
    expect(upgradeCache(upgraded)).toEqual(upgraded);
  });
});
