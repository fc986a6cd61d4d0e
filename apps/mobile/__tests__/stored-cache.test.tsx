import { fireEvent, screen } from 'expo-router/testing-library';
import { cacheStorage } from '@/lib/cache-storage';
import { online } from '@/lib/connection';
import { loadSecrets } from '@/lib/secrets';
import { renderApp, server, settle } from '@/testing/app';
import { storedCaches } from '@/testing/stored-caches';

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await settle();
}

/** Starts without a connection on a phone that last ran an earlier release. */
async function openWithOldCache(saved, url) {
  jest.setSystemTime(new Date(saved.account.me.now));
  const parts = Object.entries(saved).map(([name, part]) => [name, JSON.stringify(part)]);
  await loadSecrets();
  await cacheStorage.setItem('persist:cache.1', JSON.stringify(Object.fromEntries(parts)));
  server.reachable = false;
  online.set(false);
  await renderApp(url);
}

function expectShown(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  expect(screen.queryByText('This could not be loaded')).toBeNull();
}

describe.each(storedCaches)('what release $release stored opens offline', ({ saved }) => {
  test('Home, the visits, the records and the child’s profile', async () => {
    await openWithOldCache(saved, '/');
    expectShown(/Lilit Hakobyan/);
    await press('Records', 'tab');
    expect(screen.getByLabelText(/QR/)).toBeOnTheScreen();
    await press('Bookings', 'tab');
    await press(/Aram Petrosyan/);
    expectShown('Paid');
    await press('Back');
    await press(/Davit/, 'radio');
    await press(/Aram Petrosyan/);
    expectShown('For Davit Sargsyan');
    expectShown(/Aram Petrosyan/);
  });

  test('the consents', async () => {
    await openWithOldCache(saved, '/consents');
    expectShown(/Aram Petrosyan/);
    expectShown(/Lilit Hakobyan/);
  });
});
