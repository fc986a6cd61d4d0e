import { api, MAX_PAGE_SIZE } from '@portal/contract';
import { portalApi } from './api';
import { read, write } from './endpoints';

export const ALL_CARDS = { query: { limit: MAX_PAGE_SIZE } };

export const { useCardsQuery, useSetDefaultCardMutation, useRemoveCardMutation } =
  portalApi.injectEndpoints({
    endpoints: (build) => ({
      cards: read(build, api.listCards, { tags: ['card'] }),
      setDefaultCard: write(build, api.setDefaultCard, { changes: ['card'] }),
      removeCard: write(build, api.removeCard, { changes: ['card'] }),
    }),
  });
