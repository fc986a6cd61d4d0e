import { api } from '@portal/contract';
import { portalApi } from './api';
import { write } from './endpoints';

// The room itself is in components/call/seat.ts: its signals must never reach the store.
export const {
  useStopWaitingMutation,
  useChooseCallTakerMutation,
  useAnswerSeatRequestMutation,
  useAnnounceDelayMutation,
  useTakeNumberMutation,
} = portalApi.injectEndpoints({
  endpoints: (build) => ({
    stopWaiting: write(build, api.stopWaiting, { changes: ['visit', 'invoice', 'consent'] }),
    chooseCallTaker: write(build, api.chooseCallTaker, { changes: ['visit'] }),
    answerSeatRequest: write(build, api.answerSeatRequest, { changes: [] }),
    announceDelay: write(build, api.announceDelay, { changes: ['visit'] }),
    // It counts as an attempt, so it is sent at a press and never fetched again by itself.
    takeNumber: write(build, api.readCallNumber, { changes: ['visit'] }),
  }),
});
