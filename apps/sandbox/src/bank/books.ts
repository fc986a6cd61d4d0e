import { dayOf } from '@portal/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { openJournal } from '../journal';
import type { TestCard } from './test-cards';

export const Status = { registered: 0, paid: 2, refunded: 4, verifying: 5, declined: 6 };

export const Action = {
  approved: 0,
  noTryYet: -100,
  cardExpired: 101,
  wrongNumber: 111,
  notEnoughFunds: 116,
  mistyped: 71015,
  lapsed: -2007,
  triesUsedUp: -2013,
  verificationCancelled: -2014,
  notAuthenticated: -2009,
};

const MAX_TRIES = 3;

/** A card as the bank knows it. Whatever number was typed is never kept. */
export interface BankCard {
  kind: TestCard;
  /** YYYYMM. */
  expiration: string;
}

export interface Order {
  id: string;
  number: string;
  login: string;
  amountLuma: number;
  currency: string;
  returnUrl: string;
  clientId?: string;
  registeredAt: number;
  lapsesAt: number;
  status: number;
  actionCode: number;
  tries: number;
  card?: BankCard;
  bindingId?: string;
  approvalCode?: string;
  refundedLuma: number;
}

export interface Binding extends BankCard {
  id: string;
  clientId: string;
  active: boolean;
}

export interface LedgerEntry {
  orderId: string;
  kind: 'charge' | 'refund';
  amountLuma: number;
}

/** One line holds all of one change, so that a crash cannot leave a charge without its order. */
interface Change {
  order?: Order;
  binding?: Binding;
  entry?: LedgerEntry;
}

type NewOrder = Pick<
  Order,
  'number' | 'login' | 'amountLuma' | 'currency' | 'returnUrl' | 'clientId' | 'lapsesAt'
>;

/** The bank's orders, saved cards and ledger, and the rules by which they change. */
export class Books {
  readonly ledger: LedgerEntry[] = [];
  readonly bindings = new Map<string, Binding>();
  private readonly orders = new Map<string, Order>();
  private readonly idsByNumber = new Map<string, string>();
  private readonly refundsByOrder = new Map<string, number[]>();
  private readonly append: (change: Change) => void;

  constructor(folder: string | undefined) {
    const journal = openJournal<Change>(folder, 'bank');
    this.append = journal.append;
    for (const change of journal.past) this.apply(change);
  }

  private apply({ order, binding, entry }: Change): void {
    if (order) {
      this.orders.set(order.id, order);
      this.idsByNumber.set(order.number, order.id);
    }
    if (binding) this.bindings.set(binding.id, binding);
    if (entry) this.ledger.push(entry);
    if (entry?.kind === 'refund') {
      this.refundsByOrder.set(entry.orderId, [...this.refundsOf(entry.orderId), entry.amountLuma]);
    }
  }

  private write(change: Change): void {
    this.append(change);
    this.apply(change);
  }

  /** Writes an order as it is given. */
  save(order: Order, rest: Omit<Change, 'order'> = {}): Order {
    this.write({ order, ...rest });
    return order;
  }

  order(id: string | undefined): Order | undefined {
    const order = this.orders.get(id ?? '');
    if (!order) return undefined;
    const open = order.status === Status.registered || order.status === Status.verifying;
    if (!open || Date.now() < order.lapsesAt) return order;
    return { ...order, status: Status.declined, actionCode: Action.lapsed };
  }

  orderNumbered(number: string | undefined): Order | undefined {
    return this.order(this.idsByNumber.get(number ?? ''));
  }

  /** In luma, oldest first. */
  refundsOf(orderId: string): number[] {
    return this.refundsByOrder.get(orderId) ?? [];
  }

  register(order: NewOrder): Order {
    return this.save({
      ...order,
      id: randomUUID(),
      registeredAt: Date.now(),
      status: Status.registered,
      actionCode: Action.noTryYet,
      tries: 0,
      refundedLuma: 0,
    });
  }

  /** The order stays payable, at status 0, until its tries are used up. */
  decline(order: Order, actionCode: number): Order {
    const tries = order.tries + 1;
    return tries < MAX_TRIES
      ? this.save({ ...order, tries, status: Status.registered, actionCode })
      : this.save({ ...order, tries, status: Status.declined, actionCode: Action.triesUsedUp });
  }

  /** Tries a card: one typed on the page, or the saved one that `bindingId` names. */
  tryCard(
    untried: Order,
    card: BankCard,
    bindingId?: string,
    challenge = card.kind === 'secure',
  ): Order {
    const order = { ...untried, card: { kind: card.kind, expiration: card.expiration }, bindingId };
    const thisMonth = dayOf(Date.now()).slice(0, 7).replace('-', '');
    if (card.expiration < thisMonth) return this.decline(order, Action.cardExpired);
    if (card.kind === 'declined' || (card.kind === 'declinedOnceSaved' && bindingId)) {
      return this.decline(order, Action.notEnoughFunds);
    }
    if (!challenge) return this.charge(order);
    return this.save({ ...order, status: Status.verifying, actionCode: Action.noTryYet });
  }

  finishVerification(order: Order, confirmed: boolean): Order {
    if (confirmed) return this.charge(order);
    return this.save({
      ...order,
      status: Status.declined,
      actionCode: Action.verificationCancelled,
    });
  }

  /** A card is saved only by a payment that succeeds and has a client id. */
  private charge(order: Order): Order {
    const { id: orderId, amountLuma, card, clientId } = order;
    const binding =
      card && clientId && !order.bindingId
        ? { ...card, id: randomUUID(), clientId, active: true }
        : undefined;
    const paid = {
      ...order,
      status: Status.paid,
      actionCode: Action.approved,
      approvalCode: String(randomInt(100_000, 1_000_000)),
      bindingId: order.bindingId ?? binding?.id,
    };
    return this.save(paid, { binding, entry: { orderId, kind: 'charge', amountLuma } });
  }

  /** False when the order holds less than that. */
  refund(order: Order, amountLuma: number): boolean {
    const refundedLuma = order.refundedLuma + amountLuma;
    const charged = order.status === Status.paid || order.status === Status.refunded;
    if (!charged || refundedLuma > order.amountLuma) return false;
    const entry: LedgerEntry = { orderId: order.id, kind: 'refund', amountLuma };
    this.save({ ...order, status: Status.refunded, refundedLuma }, { entry });
    return true;
  }

  unbind(binding: Binding): void {
    this.write({ binding: { ...binding, active: false } });
  }
}
