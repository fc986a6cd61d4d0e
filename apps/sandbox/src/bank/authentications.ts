import { SECOND_MS } from '@portal/contract';
import { waitAtMost } from '@portal/server/platform/wait';
import { randomUUID } from 'node:crypto';

const PATIENCE_MS = 10 * SECOND_MS;

/** What the bank has learnt of the device from which a saved card is being charged. */
export interface Authentication {
  id: string;
  /** Whether the issuer wants the browser to visit it in a hidden frame. */
  checksDevice: boolean;
  described: boolean;
  checked: boolean;
}

interface Waiting extends Authentication {
  finish(): void;
}

/** 3-D Secure 2 for saved cards. Each lasts only while the merchant's payment call is open. */
export class Authentications {
  private readonly byOrder = new Map<string, Waiting>();

  of(orderId: string): Authentication | undefined {
    return this.byOrder.get(orderId);
  }

  /** Waits for the merchant's side calls, for as long as the real bank does. */
  async run(orderId: string, checksDevice: boolean): Promise<Authentication> {
    const started = { id: randomUUID(), checksDevice, described: false, checked: false };
    const finished = new Promise<void>((finish) => {
      this.byOrder.set(orderId, Object.assign(started, { finish }));
    });
    await waitAtMost(PATIENCE_MS, finished);
    this.byOrder.delete(orderId);
    return started;
  }

  /** False when no such authentication is under way. */
  note(id: string, step: 'described' | 'checked'): boolean {
    const waiting = [...this.byOrder.values()].find((each) => each.id === id);
    if (!waiting) return false;
    waiting[step] = true;
    if (waiting.described && (waiting.checked || !waiting.checksDevice)) waiting.finish();
    return true;
  }
}
