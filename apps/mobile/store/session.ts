import type { SignedIn } from '@portal/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cacheStorage } from '@/lib/cache-storage';
import { forgetSharedFiles } from '@/lib/share-document';
import { beginSignIn, endSignIn, resumeSignIn, type SignInEvents } from '@/lib/sign-in';
import type { AppDispatch, AppThunk } from '.';
import { account } from './account';
import { portalApi, refetchTags } from './api';
import { STORED_NAME } from './persistence';
import { savedReplies } from './saved-replies';

type Phase = 'starting' | 'signedIn' | 'signedOut';

export const phase = createSlice({
  name: 'phase',
  initialState: 'starting' as Phase,
  reducers: { entered: (_phase, { payload }: PayloadAction<Phase>) => payload },
});

/** Removes every trace of the account from memory and from storage. */
function forgetAccount(dispatch: AppDispatch, next: Phase): Promise<unknown> {
  dispatch(phase.actions.entered(next));
  dispatch(account.actions.forgotten());
  dispatch(savedReplies.actions.forgotten());
  dispatch(portalApi.util.resetApiState());
  return Promise.allSettled([cacheStorage.removeItem(STORED_NAME), forgetSharedFiles()]);
}

function eventsFor(dispatch: AppDispatch): SignInEvents {
  return {
    onRefused: () => void forgetAccount(dispatch, 'signedOut'),
    onReplaced: () =>
      void forgetAccount(dispatch, 'starting').then(() => dispatch(resumeSession())),
    // The server checks the account against the national record at each refresh.
    onRenewed: () => dispatch(refetchTags(['me'])),
  };
}

export function resumeSession(): AppThunk {
  return async (dispatch, getState) => {
    const resumed = await resumeSignIn(getState().account.me?.id, eventsFor(dispatch));
    if (resumed) dispatch(phase.actions.entered('signedIn'));
    else await forgetAccount(dispatch, 'signedOut');
  };
}

export function startSession(reply: SignedIn): AppThunk {
  return async (dispatch) => {
    await beginSignIn(reply, eventsFor(dispatch));
    await forgetAccount(dispatch, 'signedIn');
  };
}

export function endSession(): AppThunk {
  return async (dispatch) => {
    await Promise.all([endSignIn(), forgetAccount(dispatch, 'signedOut')]);
  };
}
