import { z } from 'zod';
import { endpoint } from '../endpoint';
import { textInput } from '../input';
import { idParams, Instant } from '../model';

export const MAX_PROBLEM_LENGTH = 1000;

export const ProblemText = textInput(MAX_PROBLEM_LENGTH).refine((text) => text !== '', 'required');

/** What a user told the operator about a visit or a line of the access log. */
export const Problem = z.object({
  id: z.string(),
  sentAt: Instant,
  closedAt: Instant.nullable(),
  /** Whether it was closed with a refund. */
  refunded: z.boolean(),
});
export type Problem = z.infer<typeof Problem>;

export const OwnProblem = z.object({
  /** The caller's own. Another guardian's is theirs to know. */
  problem: Problem.nullable(),
  canSend: z.boolean(),
});
export type OwnProblem = z.infer<typeof OwnProblem>;

/** The phone and the address are null where the operator has not set them. */
export const HelpContacts = z.object({
  supportPhone: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  emergencyNumber: z.string(),
});
export type HelpContacts = z.infer<typeof HelpContacts>;

const logLineParams = z.object({ id: z.string().regex(/^[1-9]\d{0,14}$/) });
const problemBody = z.object({ text: ProblemText });

export const supportApi = {
  readHelp: endpoint({
    method: 'GET',
    path: '/help',
    audience: 'public',
    summary: 'The support number and the address of the privacy notice',
    reply: HelpContacts,
  }),
  readVisitProblem: endpoint({
    method: 'GET',
    path: '/visits/:id/problem',
    audience: 'patient',
    summary: 'The problem that the caller reported about a visit, and whether they can report one',
    params: idParams,
    reply: OwnProblem,
  }),
  sendVisitProblem: endpoint({
    method: 'POST',
    path: '/visits/:id/problem',
    audience: 'patient',
    summary: 'Report a problem with a visit, once, until 14 days after its end',
    params: idParams,
    body: problemBody,
    reply: Problem,
  }),
  readAccessProblem: endpoint({
    method: 'GET',
    path: '/access-log/:id/problem',
    audience: 'patient',
    summary: 'The problem that the caller reported about a line of the access log',
    params: logLineParams,
    reply: OwnProblem,
  }),
  sendAccessProblem: endpoint({
    method: 'POST',
    path: '/access-log/:id/problem',
    audience: 'patient',
    summary: 'Report a problem with a line of the access log, once',
    params: logLineParams,
    body: problemBody,
    reply: Problem,
  }),
};
