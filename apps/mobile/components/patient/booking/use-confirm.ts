import {
  IDEMPOTENCY_HEADER,
  screens,
  type BookingTerms,
  type SharingChoice,
  type Visit,
} from '@portal/contract';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { failureOf, type Failure } from '@/lib/failure';
import { useBookVisitMutation, useMoveVisitMutation } from '@/store/visits';

interface Confirmation {
  confirm(terms: BookingTerms, sharing: SharingChoice | undefined, callTakerId?: string): void;
  /** Forgets a refusal, before another slot is tried. */
  reset(): void;
  busy: boolean;
  failure: Failure | undefined;
}

/** Payment comes first, then the complaint chat, which tests and scans skip. */
function stepAfterBooking({ id, invoiceId, serviceType }: Visit): Href {
  const hasChat = serviceType === 'primary' || serviceType === 'consultation';
  if (invoiceId)
    return hasChat ? `${screens.invoice(invoiceId)}?then=complaint` : screens.invoice(invoiceId);
  return hasChat ? `${screens.visit(id)}/complaint` : screens.visit(id);
}

/** Going back from what follows must not lead to the times again, where a second booking is one tap. */
function leaveFor(next: Href): void {
  if (!router.canDismiss()) return router.replace(next);
  router.dismissAll();
  router.push(next);
}

/** A phone without a haptic engine refuses, which is no reason to disturb a booking. */
function feel(outcome: NotificationFeedbackType): void {
  notificationAsync(outcome).catch(() => undefined);
}

/** Makes one booking or move. Every try carries the same key, so a lost reply cannot make two. */
export function useConfirm(moveVisitId: string | undefined, onDone: () => void): Confirmation {
  const [idempotencyKey] = useState(randomUUID);
  const [book, booking] = useBookVisitMutation();
  const [move, moving] = useMoveVisitMutation();
  const { data: visit, error, isLoading, isSuccess, reset } = moveVisitId ? moving : booking;

  const finish = useEffectEvent((done: Visit) => {
    feel(NotificationFeedbackType.Success);
    onDone();
    if (moveVisitId) router.dismissTo(screens.visit(done.id));
    else leaveFor(stepAfterBooking(done));
  });
  // In effects, so that a reply that comes after a profile switch or a sign-out leads nowhere.
  useEffect(() => {
    if (visit) finish(visit);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is never a dependency
  }, [visit]);
  useEffect(() => {
    if (error) feel(NotificationFeedbackType.Error);
  }, [error]);

  function confirm(
    { slot, patient }: BookingTerms,
    sharing: SharingChoice | undefined,
    callTakerId?: string,
  ): void {
    const choice = { slotId: slot.id, ...(sharing && { sharing }) };
    if (moveVisitId) {
      void move({ params: { id: moveVisitId }, body: choice });
    } else {
      void book({
        body: { ...choice, personId: patient.id, priceAmd: slot.price, callTakerId },
        headers: { [IDEMPOTENCY_HEADER]: idempotencyKey },
      });
    }
  }

  return { confirm, reset, busy: isLoading || isSuccess, failure: failureOf(error) };
}
