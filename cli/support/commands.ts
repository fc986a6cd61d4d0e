import { DayInput, PortalId, textInput } from '@portal/contract';
import { OperatorMistake, type Support } from '@portal/server/features/support/index';
import { parseArgs } from 'node:util';
import {
  printAccount,
  printLogLine,
  printPayment,
  printProblem,
  printReport,
  printStatement,
} from './print';

const MAX_OPTION_LENGTH = 500;

export const SUPPORT_USAGE = `Usage: national-patient-health support <command> --operator NAME

These show, and change nothing:
  find TEXT          Accounts and payments, by phone, national ID, receipt reference or an id
  problems           The open problems that users reported, oldest first
  reports            Reports that the national system rejected, or that conflict with it
  statement DAY      A day's charges and refunds, as CSV
  log                The latest support commands

These also need --reason TEXT:
  close PROBLEM      Close a problem and tell its sender; with --refund, refund its visit too
  refund VISIT       Return a visit's payment in full
  sign-out ACCOUNT   Sign out all of an account's devices
  unlink ACCOUNT     Also end its link to the person, who can then identify on another phone
  retry REPORT       Send a report again; "retry all" sends every one
  overrule VISIT     Settle a conflict by replacing the clinic's version with the portal's

It takes the server's settings from the environment. Times are Yerevan's. See docs/support.md.`;

/** Carries out a command whose arguments have been checked, and gives what to print. */
type Run = (support: Support) => Promise<string>;

interface Given {
  argument: string;
  reason: string | undefined;
  refund: boolean;
}

function required(option: string, typed: string | undefined): string {
  const text = textInput(MAX_OPTION_LENGTH).safeParse(typed).data;
  if (text) return text;
  throw new OperatorMistake(`This needs --${option}, of at most ${MAX_OPTION_LENGTH} characters.`);
}

function idOf(what: string, typed: string): string {
  if (PortalId.safeParse(typed).success) return typed.toLowerCase();
  throw new OperatorMistake(`This needs the id of ${what}, as another command printed it.`);
}

const listing = (blocks: string[], none: string): string => blocks.join('\n\n') || none;

function change(
  what: string,
  act: (support: Support, id: string, reason: string, given: Given) => Promise<string>,
): (given: Given) => Run {
  return (given) => {
    const [id, reason] = [idOf(what, given.argument), required('reason', given.reason)];
    return (support) => act(support, id, reason, given);
  };
}

const commands: Record<string, (given: Given) => Run> = {
  find({ argument }) {
    if (!argument) throw new OperatorMistake('This needs a phone, national ID, reference or id.');
    return async (support) => {
      const { accounts, payments } = await support.find(argument);
      const blocks = [...accounts.map(printAccount), ...payments.map(printPayment)];
      return listing(blocks, 'Nothing was found.');
    };
  },
  problems: () => async (support) =>
    listing((await support.problems()).map(printProblem), 'No problem is open.'),
  reports: () => async (support) =>
    listing((await support.reports()).map(printReport), 'No report is set aside.'),
  log: () => async (support) =>
    listing((await support.log()).map(printLogLine), 'The log is empty.'),
  statement({ argument }) {
    const day = DayInput.safeParse(argument).data;
    if (!day) throw new OperatorMistake('This needs a day, such as 2027-03-05 or 05.03.2027.');
    return async (support) => printStatement(await support.statement(day));
  },

  close: change('a problem', async (support, id, reason, { refund }) => {
    await support.close(id, refund, reason);
    return refund ? 'Closed. The server now asks the bank for the refund.' : 'Closed.';
  }),
  refund: change('a visit', async (support, id, reason) => {
    await support.refund(id, reason);
    return 'The server now asks the bank for the refund.';
  }),
  'sign-out': change(
    'an account',
    async (support, id, reason) => `Devices signed out: ${await support.signOut(id, reason)}.`,
  ),
  unlink: change('an account', async (support, id, reason) => {
    await support.unlink(id, reason);
    return 'Unlinked, and signed out everywhere.';
  }),
  retry(given) {
    const id = given.argument === 'all' ? undefined : idOf('a report', given.argument);
    const reason = required('reason', given.reason);
    return async (support) => `Reports to be sent again: ${await support.retry(id, reason)}.`;
  },
  overrule: change('a visit', async (support, id, reason) => {
    await support.overrule(id, reason);
    return 'The server now sends the portal’s version.';
  }),
};

const options = {
  operator: { type: 'string' },
  reason: { type: 'string' },
  refund: { type: 'boolean', default: false },
} as const;

/** Checks everything that was typed before anything is opened. Null asks for the usage. */
export function parseSupportCommand(args: string[]): { operator: string; run: Run } | null {
  if (args.length === 0 || args.some((arg) => ['--help', '-h'].includes(arg))) return null;
  let parsed;
  try {
    parsed = parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new OperatorMistake((error as Error).message);
  }
  const { operator, reason, refund } = parsed.values;
  // A phone number that is typed with spaces needs no quotes.
  const [name = '', ...words] = parsed.positionals;
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new OperatorMistake(`There is no such command.\n\n${SUPPORT_USAGE}`);
  if (refund && name !== 'close') throw new OperatorMistake('Only close takes --refund.');
  const run = command({ argument: words.join(' ').trim(), reason, refund });
  return { operator: required('operator', operator), run };
}
