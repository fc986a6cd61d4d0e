import type { Card, Invoice, PayWith } from '@portal/contract';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { refetchTags } from '@/store/api';
import { ALL_CARDS, useCardsQuery } from '@/store/cards';
import { useAppDispatch } from '@/store/hooks';
import { usePayInvoiceMutation } from '@/store/invoices';

export interface Payment {
  /** Undefined until they are known. */
  cards: Card[] | undefined;
  cardsError: unknown;
  reloadCards(): void;
  /** Null is a new card. */
  cardId: string | null;
  choose(cardId: string | null): void;
  /** Whether Pay would reopen a page that was closed. */
  resumes: boolean;
  /** The bank has somebody's charge, and a second must not be started. */
  waiting: boolean;
  sending: boolean;
  error: unknown;
  pay(): void;
  /** The bank's page to show now. It closes by itself when the server stops offering it. */
  pageUrl: string | null;
  closePage(): void;
}

function describeDevice(): PayWith['device'] {
  const { width, height } = Dimensions.get('screen');
  return {
    screenWidth: Math.round(width),
    screenHeight: Math.round(height),
    timeZoneOffset: new Date().getTimezoneOffset(),
  };
}

function countDeclines({ timeline }: Invoice): number {
  return timeline.filter(({ kind }) => kind === 'failed').length;
}

/** Whether the invoice itself now says what became of a Pay, whose reply may have been lost. */
function hasNewsSince(before: Invoice, now: Invoice): boolean {
  const hasNewAttempt = now.attempt !== null && now.attempt.id !== before.attempt?.id;
  return !now.canPay || hasNewAttempt || countDeclines(now) > countDeclines(before);
}

export function usePayment(invoice: Invoice): Payment {
  const dispatch = useAppDispatch();
  const saved = useCardsQuery(ALL_CARDS);
  const [send, { isLoading, error }] = usePayInvoiceMutation();
  const [chosen, choose] = useState<string | null>();
  const [followed, setFollowed] = useState<string | null>(null);
  const [beforePay, setBeforePay] = useState(invoice);
  const { id, attempt, bankPageUrl, paidAt } = invoice;

  const cards = saved.data?.items;
  const usable = cards?.filter((card) => !card.expired) ?? [];
  const preferred = usable.find((card) => card.isDefault) ?? usable[0];
  const [cardId = null] = [chosen, attempt?.cardId, preferred?.id].filter(
    (choice) => choice === null || usable.some((card) => card.id === choice),
  );

  // Paying saves the card and lifts the block, which matters also when no socket says so.
  useEffect(() => {
    if (paidAt) dispatch(refetchTags(['card', 'visit']));
  }, [dispatch, paidAt]);

  async function pay(): Promise<void> {
    const body = cardId ? { cardId, device: describeDevice() } : { newCard: true };
    setBeforePay(invoice);
    const { data } = await send({ params: { id }, body });
    setFollowed(data?.attempt?.id ?? null);
  }

  const sameWay = attempt?.cardId === cardId;
  return {
    cards,
    cardsError: saved.error,
    reloadCards: () => void saved.refetch(),
    cardId,
    choose,
    resumes: sameWay && bankPageUrl !== null,
    waiting: attempt?.canReplace === false || invoice.someoneElseCharging,
    sending: isLoading,
    error: hasNewsSince(beforePay, invoice) ? undefined : error,
    pay: () => void pay(),
    pageUrl: attempt?.id === followed ? bankPageUrl : null,
    closePage: () => setFollowed(null),
  };
}
