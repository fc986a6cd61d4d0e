import type { Me } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { meApi } from './me';

interface AccountState {
  /** The last answer to `GET /me`. It is stored, so that the app opens without waiting for one. */
  me: Me | null;
  /** The associated person whose profile is open; null for the account's own. */
  openPersonId: string | null;
}

const initialState: AccountState = { me: null, openPersonId: null };

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    profileOpened(state, { payload }: PayloadAction<string>) {
      state.openPersonId = payload;
    },
    associationEnded(state, { payload }: PayloadAction<string>) {
      const { me } = state;
      if (me) me.associations = me.associations.filter(({ person }) => person.id !== payload);
      if (state.openPersonId === payload) state.openPersonId = null;
    },
    forgotten: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addMatcher(meApi.endpoints.me.matchFulfilled, (state, { payload }) => {
      // An outage ends no association: those last known stay, as they do without a connection.
      const known = state.me?.personId === payload.personId ? state.me?.associations : undefined;
      const associations = (payload.associationsUnavailable && known) || payload.associations;
      state.me = { ...payload, associations };
      const isAssociated = associations.some(({ person }) => person.id === state.openPersonId);
      if (!isAssociated) state.openPersonId = null;
    }),
});
