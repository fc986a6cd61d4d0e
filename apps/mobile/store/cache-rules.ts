import type { Me } from '@portal/contract';
import type { Middleware } from '@reduxjs/toolkit';
import { setServerTime } from '@/lib/clock';
import type { RootState } from '.';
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

/** What the cache holds on to, and when it is emptied. */
export const cacheRules: Middleware<object, RootState> = (store) => (next) => (action) => {
  const before = store.getState();
  const isEviction = portalApi.internalActions.removeQueryResult.match(action);
  if (isEviction && action.payload.queryCacheKey in before.savedReplies) return action;

  const result = next(action);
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
