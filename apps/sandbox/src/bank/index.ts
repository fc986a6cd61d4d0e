import type { Settings } from '@portal/server/platform/config/settings';
import type { FastifyInstance } from 'fastify';
import { Authentications } from './authentications';
import { Books, type LedgerEntry } from './books';
import { holderPages } from './holder-pages';
import { API_PATH, logins, merchantApi } from './merchant-api';

/** Stands in for ArCa's iPay gateway. */
export interface SandboxBank {
  settings(origin: string): Settings['bank'];
  /** The merchant's calls, to which the bank's faults apply. */
  api(app: FastifyInstance): Promise<void>;
  /** The card holder's pages, and the ledger. */
  pages(app: FastifyInstance): Promise<void>;
  /** Every charge and refund, oldest first. */
  ledger(): LedgerEntry[];
  books: Books;
}

/**
 * With `pagesAtMerchant`, the pages are offered at the origin of each order's return address. The
 * demo serves them there, so that they open in a frame and from a phone.
 */
export function createBank(folder: string | undefined, pagesAtMerchant: boolean): SandboxBank {
  const books = new Books(folder);
  const authentications = new Authentications();
  return {
    settings: (origin) => ({ baseUrl: origin + API_PATH, ...logins }),
    api: (app) =>
      merchantApi(app, books, authentications, ({ returnUrl }) =>
        pagesAtMerchant ? new URL(returnUrl).origin : app.listeningOrigin,
      ),
    pages: (app) => holderPages(app, books, authentications),
    ledger: () => [...books.ledger],
    books,
  };
}
