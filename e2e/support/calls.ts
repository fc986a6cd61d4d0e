import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    watched: { tracks: MediaStreamTrack[]; connections: RTCPeerConnection[] };
  }
}

/** Notes each track and connection that the app opens, and keeps the picture small and cheap. */
export function watchMedia() {
  const watched: Window['watched'] = (window.watched = { tracks: [], connections: [] });
  const { mediaDevices } = navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async ({ audio, video } = {}) => {
    const stream = await open({ audio, video: video && { width: 160, height: 120, frameRate: 5 } });
    watched.tracks.push(...stream.getTracks());
    return stream;
  };
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      watched.connections.push(this);
    }
  };
}

/** What the newest connection has received so far, and the way that it came. */
export function received(page: Page) {
  return page.evaluate(async () => {
    const { connections } = window.watched;
    const stats = new Map<string, Record<string, string & number>>();
    (await connections.at(-1)?.getStats())?.forEach((report, id) => stats.set(id, report));
    const find = (type: string, kind?: string) =>
      [...stats.values()].find((report) => report.type === type && report.kind === kind);
    const pair = stats.get(find('transport')?.selectedCandidatePairId ?? '');
    const local = stats.get(pair?.localCandidateId ?? '');
    return {
      connection: connections.length,
      frames: Number(find('inbound-rtp', 'video')?.framesDecoded ?? 0),
      sound: Number(find('inbound-rtp', 'audio')?.bytesReceived ?? 0),
      route: [local?.candidateType, local?.relayProtocol].join(' ').trim(),
    };
  });
}

/** Waits until each page gets more of these from now on, and plays the sound that it gets. */
export async function expectFlowing(
  pages: Page[],
  kinds: ('frames' | 'sound')[] = ['frames', 'sound'],
) {
  await Promise.all(
    pages.map(async (page) => {
      let before = await received(page);
      const grows = async () => {
        const now = await received(page);
        if (now.connection !== before.connection) before = now;
        return kinds.filter((kind) => now[kind] > before[kind]);
      };
      await expect.poll(grows, { timeout: 60_000, intervals: [200] }).toEqual(kinds);
      await expect(page.locator('audio')).toHaveJSProperty('paused', false);
      if (!kinds.includes('frames')) return;
      await expect(page.getByTestId('remote-picture')).not.toHaveJSProperty('videoWidth', 0);
    }),
  );
}

export async function expectDevicesClosed(page: Page) {
  const states = () =>
    page.evaluate(() => [...new Set(window.watched.tracks.map((it) => it.readyState))]);
  await expect.poll(states).toEqual(['ended']);
}

/** Until the page reloads, its connection reports round trips of two seconds. */
export function slowLink(page: Page) {
  return page.evaluate(() => {
    const connection = window.watched.connections.at(-1)!;
    const getStats = connection.getStats.bind(connection);
    connection.getStats = async () => {
      const slowed = new Map();
      (await getStats()).forEach((report, id) =>
        slowed.set(id, { ...report, currentRoundTripTime: 2 }),
      );
      return slowed;
    };
  });
}

export function setHidden(page: Page, hidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
}
