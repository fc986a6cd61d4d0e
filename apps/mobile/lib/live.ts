import { LIVE_EVENT, LIVE_PATH, SECOND_MS, type LiveUpdate } from '@portal/contract';
import { io } from 'socket.io-client';
import { apiOrigin } from './api-address';
import { noteReachable } from './connection';
import { accessToken } from './sign-in';
import { createSignal, useSignal } from './signal';

const RETRY_MS = 3 * SECOND_MS;

const connected = createSignal(false);

/** For what is kept outside the store, and must know which object changed. */
export const lastUpdate = createSignal<LiveUpdate | null>(null);

export interface LiveEvents {
  onUpdate(update: LiveUpdate): void;
  /** Updates sent while there was no socket are lost. */
  onConnect(): void;
}

/** Keeps a socket open until the returned function is called. */
export function listenLive({ onUpdate, onConnect }: LiveEvents): () => void {
  const socket = io(apiOrigin, {
    path: LIVE_PATH,
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    // Each try needs a valid token first, which the library's own retries cannot wait for.
    reconnection: false,
  });
  let closed = false;
  let token: string | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  /** The first try is immediate; later ones are spread out, lest every phone return at once. */
  function connectSoon(refusedToken?: string): void {
    if (closed) return;
    const delay = Math.min(failures++, 5) * RETRY_MS * (0.5 + Math.random() / 2);
    clearTimeout(retry);
    retry = setTimeout(() => void connect(refusedToken), delay);
  }

  async function connect(refusedToken?: string): Promise<void> {
    try {
      token = await accessToken(refusedToken);
    } catch {
      return connectSoon(refusedToken);
    }
    if (closed) return;
    socket.auth = { token };
    socket.connect();
  }

  socket.on(LIVE_EVENT, onUpdate).on(LIVE_EVENT, lastUpdate.set);
  socket.on('connect', () => {
    failures = 0;
    connected.set(true);
    onConnect();
  });
  socket.on('connect_error', (error) => {
    const refused = error.message === 'unauthorized';
    noteReachable(refused);
    // An expired token is routine, so its first renewal does not wait.
    if (refused && failures === 1) void connect(token).then(() => failures++);
    else connectSoon(refused ? token : undefined);
  });
  socket.on('disconnect', () => {
    connected.set(false);
    connectSoon();
  });
  connectSoon();

  return () => {
    closed = true;
    clearTimeout(retry);
    socket.disconnect();
    connected.set(false);
  };
}

/** Whether a change on the server would be heard of right now. */
export const isLiveConnected = connected.get;

export function useLiveConnected(): boolean {
  return useSignal(connected);
}
