import type { Me } from '@portal/contract';
import type { Dispatch, Middleware, MiddlewareAPI } from '@reduxjs/toolkit';
import type { QueryCacheKey } from '@reduxjs/toolkit/query';
import { setServerTime } from '@/lib/clock';
import type { RootState } from '.';
import { account } from './account';
import { portalApi } from './api';
import { meApi } from './me';
import { savedReplies } from './saved-replies';

/** Everything that decides whose data an account may hold. */
function rightsOf(me: Me): string[] {
  const own = [me.id, me.role, me.personId, me.deletionRequestedAt].join();
  return [own, ...me.associations.map(({ relation, person }) => `${relation},${person.id}`)];
}

function lostRights(before: Me, after: Me): boolean {
  const held = rightsOf(after);
  return rightsOf(before).some((right) => !held.includes(right));
}

/** Spares the others' replies, which a device without a connection could not fetch again. */
function dropRepliesAbout(personId: string, store: MiddlewareAPI<Dispatch, RootState>): void {
  const { api, savedReplies: saved } = store.getState();
  for (const [key, reply] of [...Object.entries(saved), ...Object.entries(api.queries)]) {
    if (reply?.endpointName === 'me' || !JSON.stringify(reply).includes(personId)) continue;
    store.dispatch(savedReplies.actions.dropped(key));
    store.dispatch(
      portalApi.internalActions.removeQueryResult({ queryCacheKey: key as QueryCacheKey }),
    );
  }
}

/** What the cache holds on to, and when it is emptied. */
export const cacheRules: Middleware<object, RootState> = (store) => (next) => (action) => {
  const before = store.getState();
  const isEviction = portalApi.internalActions.removeQueryResult.match(action);
  if (isEviction && action.payload.queryCacheKey in before.savedReplies) return action;

  const result = next(action);
  if (account.actions.associationEnded.match(action)) dropRepliesAbout(action.payload, store);
  if (meApi.endpoints.me.matchFulfilled(action)) {
    setServerTime(action.payload.now);
    // Lists mix people, so everything goes; what is still allowed is fetched again at once.
    const { me } = store.getState().account;
    if (before.account.me && me && lostRights(before.account.me, me)) {
      store.dispatch(savedReplies.actions.forgotten());
      store.dispatch(portalApi.util.resetApiState());
    }
  }
  return result;
};
