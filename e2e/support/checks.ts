import type { CheckSetUp } from '@portal/sandbox/control/scene';
import type { World } from '@portal/sandbox/testing/open-world';

/** Makes fresh people in the starting state of an acceptance check. */
export async function setUpCheck(world: World, n: number) {
  const reply = await fetch(`${world.origin}/sandbox/checks/${n}`, { method: 'POST' });
  if (!reply.ok) throw new Error(await reply.text());
  return (await reply.json()) as CheckSetUp;
}
