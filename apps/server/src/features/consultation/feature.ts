import { api, MINUTE_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { answerSeatRequest } from './answer-request';
import { enterRoom } from './enter-room';
import { leaveRoom } from './leave-room';
import { deleteAbandonedSeats } from './seats';
import { takeNumber } from './take-number';

export const consultationFeature: Feature = {
  routes: [
    route(api.enterRoom, enterRoom),
    route(api.leaveRoom, leaveRoom),
    route(api.answerSeatRequest, answerSeatRequest),
    route(api.readCallNumber, takeNumber),
  ],
  schedules: [
    {
      name: 'consultation.sweepSeats',
      everyMs: 5 * MINUTE_MS,
      lane: 'local',
      run: deleteAbandonedSeats,
    },
  ],
};
