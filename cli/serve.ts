import { readEnvironment } from '@portal/server/platform/environment';
import { serve } from '@portal/server/serve';
import { builtWebApp, stopOnSignal } from './process';

export async function runServe(): Promise<void> {
  const server = await serve(readEnvironment(process.env), builtWebApp());
  stopOnSignal(server.stop);
}
