import { api, LIVE_EVENT, LIVE_PATH, type LiveUpdate } from '@portal/contract';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { SignedInClient } from '../signed-in-client';

/** The live updates that a client hears from now until the test ends. */
export async function hear(client: SignedInClient) {
  await client.call(api.getMe);
  const auth = { token: client.accessToken };
  const socket = io(client.origin, { path: LIVE_PATH, transports: ['websocket'], auth });
  onTestFinished(() => void socket.disconnect());
  const heard: LiveUpdate[] = [];
  socket.on(LIVE_EVENT, (update) => heard.push(update));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return heard;
}
