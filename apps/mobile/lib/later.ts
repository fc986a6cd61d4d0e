// The web app starts without the parts that no first screen needs, and fetches them once that screen
// is up. A phone's bundle holds everything, so only web twins declare such parts.
import { online, portalAnswers } from './connection';
import { createSignal, type Signal } from './signal';

/** With neither a value nor a failure, the part is still to come. */
interface PartState<Value> {
  value?: Value;
  hasFailed?: boolean;
}

export interface LaterPart<Value> {
  state: Signal<PartState<Value>>;
  /** Never rejects. Calls share one request, and a call after a failure tries again. */
  load(): Promise<void>;
}

const parts: LaterPart<unknown>[] = [];
const requests = new Map<LaterPart<unknown>, Promise<void>>();

export function laterPart<Value>(importIt: () => Promise<Value>): LaterPart<Value> {
  const state = createSignal<PartState<Value>>({});

  async function request(): Promise<void> {
    try {
      state.set({ value: await importIt() });
    } catch {
      requests.delete(part);
      state.set({ hasFailed: true });
    }
  }

  const part: LaterPart<Value> = {
    state,
    load() {
      if (!requests.has(part)) requests.set(part, request());
      return requests.get(part) as Promise<void>;
    },
  };
  parts.push(part);
  return part;
}

/** Fetches whatever is missing, so that it opens also when the connection has since dropped. */
export async function loadLaterParts(): Promise<void> {
  // A part that the user is waiting for does not share the connection with the rest.
  await Promise.all(requests.values());
  await Promise.all(parts.map((part) => part.load()));
}

online.subscribe(() => void (online.get() && loadLaterParts()));

/**
 * For the user's Retry. A portal that answers and still gives no part has had a new release, whose
 * parts fit only its own page.
 */
export async function retryPart(part: LaterPart<unknown>): Promise<void> {
  await part.load();
  if (part.state.get().hasFailed && (await portalAnswers())) window.location.reload();
}
