import { LIVE_EVENT, LIVE_PATH, type LiveUpdate } from '@portal/contract';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { ApiClient } from '../api-client';

/** A client's socket, open until the server closes it or the test ends. */
export async function listen({ origin, accessToken }: ApiClient) {
  const auth = { token: accessToken };
  const options = { path: LIVE_PATH, transports: ['websocket'], reconnection: false, auth };
  const socket = io(origin, { ...options, forceNew: true });
  onTestFinished(() => void socket.close());
  const updates: LiveUpdate[] = [];
  socket.on(LIVE_EVENT, (update) => updates.push(update));
  const closed = new Promise<string>((resolve) => socket.on('disconnect', resolve));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { updates, closed };
}
