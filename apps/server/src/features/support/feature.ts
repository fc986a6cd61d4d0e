import { api } from '@portal/contract';
import { isNull } from 'drizzle-orm';
import { problems } from '../../db/tables';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { logLineSubject, readOwnProblem, sendProblem, visitSubject } from './problems';

export const supportFeature: Feature = {
  routes: [
    route(api.readHelp, async ({ settings }) => ({
      ...settings.help,
      emergencyNumber: settings.emergencyNumber,
    })),
    route(api.readVisitProblem, async (context, { caller, params }) =>
      readOwnProblem(context, caller.userId, await visitSubject(context, caller, params.id)),
    ),
    route(api.sendVisitProblem, async (context, { caller, params, body }) => {
      const subject = await visitSubject(context, caller, params.id);
      return sendProblem(context, caller.userId, subject, body.text);
    }),
    route(api.readAccessProblem, async (context, { caller, params }) =>
      readOwnProblem(context, caller.userId, await logLineSubject(context, caller, params.id)),
    ),
    route(api.sendAccessProblem, async (context, { caller, params, body }) => {
      const subject = await logLineSubject(context, caller, params.id);
      return sendProblem(context, caller.userId, subject, body.text);
    }),
  ],
  gauges: [
    {
      name: 'problems_open',
      help: 'Problems that users reported and support has not closed',
      read: ({ db }) => db.$count(problems, isNull(problems.closedAt)),
    },
  ],
};
