import type { Settings } from '@portal/server/platform/config/settings';
import type { FastifyInstance } from 'fastify';
import { openJournal } from './journal';

const PATH = '/sandbox/kannel/cgi-bin/sendsms';
const LOGIN = { userName: 'portal', password: 'sandbox-sms-password' };

export interface Sms {
  phone: string;
  text: string;
  sentAt: string;
}

export interface SmsCentre {
  settings(origin: string): Settings['sms'];
  api(app: FastifyInstance): Promise<void>;
  /** Newest first; everybody's when no phone is given. */
  inbox(phone?: string): Sms[];
}

/** Stands in for Kannel, and keeps what it is sent. */
export function createSmsCentre(folder: string | undefined): SmsCentre {
  const journal = openJournal<Sms>(folder, 'sms');
  const messages = journal.past;

  return {
    settings: (origin) => ({ url: origin + PATH, sender: 'eHealth', ...LOGIN }),
    async api(app) {
      app.get<{ Querystring: Record<string, string | undefined> }>(PATH, (request, reply) => {
        const { username, password, to, text, coding, charset } = request.query;
        if (username !== LOGIN.userName || password !== LOGIN.password) {
          return reply.code(403).send('Authorization failed for sendsms');
        }
        if (!to || !text) return reply.code(400).send('Missing receiver or text');
        // Kannel garbles all but Latin text unless it is told both.
        const delivered =
          coding === '2' && charset === 'UTF-8' ? text : text.replace(/[^\n -~]/g, '?');
        const sms = { phone: to, text: delivered, sentAt: new Date().toISOString() };
        messages.push(sms);
        journal.append(sms);
        return reply.code(202).send('0: Accepted for delivery');
      });
    },
    inbox: (phone) => messages.filter((sms) => !phone || sms.phone === phone).reverse(),
  };
}
