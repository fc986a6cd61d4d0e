import { formatAmd, wallClock } from '@portal/contract';
import type { OrderRow } from '@portal/server/db/tables/index';
import type {
  FoundAccount,
  FoundPayment,
  Movement,
  OpenProblem,
  OperatorLogLine,
} from '@portal/server/features/support/index';
import { orderNumberOf } from '@portal/server/gateways/bank/index';
import type { SetAside } from '@portal/server/platform/jobs/set-aside';
import { stringify } from 'csv-stringify/sync';

type Value = string | number | Date | null | undefined;

const LABEL_WIDTH = 16;

const timeOf = (at: Date): string => wallClock(at).format('YYYY-MM-DD HH:mm:ss');

/** Writes out whatever could move the cursor, turn the text around, or begin a line that looks like ours. */
function forTerminal(value: NonNullable<Value>): string {
  if (value instanceof Date) return timeOf(value);
  return String(value).replace(/[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu, (character) =>
    character === '\n' ? '\\n' : `\\u{${character.codePointAt(0)?.toString(16)}}`,
  );
}

/** A heading, and under it a line for each field that has a value. */
function block(heading: string, fields: Record<string, Value>, indent = ''): string {
  const lines = Object.entries(fields).flatMap(([label, value]) =>
    value === null || value === undefined
      ? []
      : `  ${label.padEnd(LABEL_WIDTH)}${forTerminal(value)}`,
  );
  return [heading, ...lines].map((line) => indent + line).join('\n');
}

export function printAccount({ user, name, deviceCount }: FoundAccount): string {
  return block(`Account ${user.id}`, {
    phone: user.phone,
    'linked to': name ?? (user.doctorId ? `the doctor ${user.doctorId}` : 'nobody'),
    devices: deviceCount,
    'last seen': user.lastSeenAt,
    'asked to erase': user.deletionRequestedAt,
  });
}

function printOrder(order: OrderRow): string {
  const { state, failure, chargeKind, chargedAmd, card } = order;
  const fields = {
    account: order.userId,
    started: order.createdAt,
    state: [state, chargeKind, failure].filter(Boolean).join(', '),
    charged: order.chargedAt,
    amount: chargedAmd && formatAmd(chargedAmd, 'en'),
    card: card && `${card.brand} ${card.mask}`,
    reference: order.reference,
    'refund owed': order.refundOwedAt,
    refunded: order.refundedAt,
    bank: order.settled ? 'settled' : 'still being asked',
  };
  return block(`Order ${orderNumberOf(order)}`, fields, '  ');
}

export function printPayment({ invoice, visit, patientName, orders }: FoundPayment): string {
  const heading = block(`Invoice ${invoice.id}`, {
    patient: patientName,
    amount: formatAmd(invoice.amountAmd, 'en'),
    paid: invoice.paidAt ?? (invoice.voidedAt ? 'no, and voided' : 'no'),
    refund: invoice.refund,
    visit: invoice.visitId,
    start: visit.start,
    status: [visit.status, visit.cancelReason].filter(Boolean).join(', '),
  });
  return [heading, ...orders.map(printOrder)].join('\n');
}

export function printProblem({ id, sentAt, userId, visitId, line, text }: OpenProblem): string {
  return block(`Problem ${id}`, {
    sent: sentAt,
    account: userId,
    visit: visitId,
    'access log': line && [timeOf(line.at), line.kind, line.granteeName].filter(Boolean).join(', '),
    text: text === null ? 'erased with the account' : `“${text}”`,
  });
}

export function printReport({ id, work, code }: SetAside): string {
  return block(`Report ${id}`, { work, code });
}

export function printLogLine({ at, operator, command, subjects, reason }: OperatorLogLine): string {
  return block(timeOf(at), { operator, command, about: subjects.join(' ') || null, reason });
}

/** A reference comes from outside, so no cell may begin as a formula does. */
export function printStatement(movements: Movement[]): string {
  const rows = movements.map(({ kind, at, order }) => [
    timeOf(at),
    kind,
    order.chargedAmd,
    orderNumberOf(order),
    order.bankOrderId,
    order.reference,
    order.invoiceId,
  ]);
  const header = [
    'time',
    'kind',
    'amount_amd',
    'order_number',
    'bank_order_id',
    'reference',
    'invoice_id',
  ];
  return stringify([header, ...rows], { escape_formulas: true }).trimEnd();
}
