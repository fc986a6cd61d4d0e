// Renders the real app, routes and all, against a stand-in for the server.
import { api, LIVE_EVENT, type LiveUpdate, type Me } from '@portal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { join } from 'node:path';
import { online } from '@/lib/connection';
import { httpClient } from '@/lib/http';
import { openSockets, socketServer } from './live';
import { NOW, patientMe } from './people';
import { keystore, secrets } from './secure-store';
import { server } from './server';

export { refuse, server, TIMEOUT } from './server';

httpClient.defaults.adapter = server.adapter;
/** The app fetches only `/health`. */
global.fetch = async () => ({ status: server.reachable ? 204 : 502 }) as Response;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  server.reset();
  secrets.clear();
  keystore.failures = 0;
  socketServer.accepts = true;
  online.set(true);
  await AsyncStorage.clear();
});

/** Lets calls, timers and the renders that they cause run for a while. */
export async function settle(ms = 200) {
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 4));
}

async function launch(url: string) {
  const now = Date.now();
  renderRouter(join(__dirname, '../app'), { initialUrl: url });
  jest.setSystemTime(now);
  await settle();
}

/** Opens the app at `url`, signed in as `me`, or signed out when `me` is null. */
export async function renderApp(url = '/', { me = patientMe }: { me?: Me | null } = {}) {
  if (me) {
    secrets.set('refresh-token', 'refresh');
    await AsyncStorage.setItem('intro-seen', 'yes');
    const tokens = { accessToken: 'access', refreshToken: 'refresh', user: me };
    if (!server.has(api.refresh)) server.on(api.refresh, tokens);
    if (!server.has(api.getMe)) server.on(api.getMe, () => ({ ...me, now: new Date() }));
  }
  await launch(url);
}

/** Closes the app and opens it again with whatever it stored. */
export async function restartApp(url = '/') {
  await settle();
  screen.unmount();
  await launch(url);
}

export async function setOnline(isOnline: boolean) {
  server.reachable = isOnline;
  act(() => online.set(isOnline));
  await settle();
}

export const live = {
  isOpen: () => openSockets.size > 0,
  async emit(update: LiveUpdate) {
    act(() => openSockets.forEach((socket) => socket.emit(LIVE_EVENT, update)));
    await settle();
  },
  /** Drops the socket and refuses new ones, while HTTP still works. */
  async drop() {
    socketServer.accepts = false;
    const sockets = [...openSockets];
    openSockets.clear();
    act(() => sockets.forEach((socket) => socket.emit('disconnect')));
    await settle();
  },
};
