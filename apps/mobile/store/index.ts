import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { account } from './account';
import { portalApi } from './api';
import { cacheRules } from './cache-rules';
import { persistence } from './persistence';
import { savedReplies } from './saved-replies';
import { phase, resumeSession } from './session';

const reducer = combineReducers({
  phase: phase.reducer,
  account: account.reducer,
  savedReplies: savedReplies.reducer,
  [portalApi.reducerPath]: portalApi.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk = ThunkAction<Promise<void>, RootState, undefined, UnknownAction>;

/** A store that loads the device's cache and then takes up its sign-in. */
export function openStore(): Store {
  const store = configureStore({
    reducer: persistReducer(persistence, reducer),
    // redux-persist's actions carry functions.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        cacheRules,
        portalApi.middleware,
      ),
    devTools: __DEV__,
  });
  persistStore(store, null, () => void store.dispatch(resumeSession()));
  return store;
}
