import { screens, type Slot, type Visit } from '@portal/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Loading, Notice, Sheet, useWhen } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useOnline } from '@/lib/connection';
import { failureOf, type Failure } from '@/lib/failure';
import { useBookingTermsQuery } from '@/store/visits';
import { AccessChoice } from './AccessChoice';
import type { ChosenSlot } from './chosen-slot';
import { OtherTimes } from './OtherTimes';
import { Terms } from './Terms';
import { useConfirm } from './use-confirm';

/** Refusals of this one slot, after which another time of the same provider may do. */
const SLOT_REFUSALS: Failure['code'][] = [
  'slot_taken',
  'slot_past',
  'visit_overlap',
  'move_mismatch',
];
const NO_ANSWER: Failure['code'][] = ['timeout', 'offline'];

interface Props {
  choice: ChosenSlot;
  moving?: Visit;
  /** Another slot to confirm, or null to close the sheet. */
  onChange(choice: ChosenSlot | null): void;
}

/** The Confirm sheet. Its owner holds the choice, so no refetch of a list can close it. */
export function BookingSheet({ choice, moving, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const online = useOnline();
  const { personId } = useProfile();
  const { offer, slot } = choice;
  const close = (): void => onChange(null);
  const [allowAccess, setAllowAccess] = useState(false);
  const { confirm, reset, busy, failure } = useConfirm(moving?.id, close);
  const query = useBookingTermsQuery({
    query: { slotId: slot.id, personId: moving?.personId ?? personId, moveVisitId: moving?.id },
  });
  const terms = query.currentData;
  // Once the terms show, only Confirm decides: a slot that looks taken may be taken by this booking.
  const problem = terms ? failure : failureOf(query.error);

  function choose(other: Slot): void {
    reset();
    onChange({ offer, slot: other });
  }

  function content(): ReactElement {
    if (problem && SLOT_REFUSALS.includes(problem.code)) {
      return (
        <>
          <Notice>{problem.message}</Notice>
          <OtherTimes refused={choice} onChoose={choose} />
          <Button variant="outline" label={t('booking.confirm.otherTime')} onPress={close} />
        </>
      );
    }
    if (problem?.code === 'visit_limit') {
      const seeVisits = (): void => {
        close();
        router.dismissTo(screens.bookings);
      };
      return (
        <>
          <Notice>{problem.message}</Notice>
          <Button label={t('booking.confirm.seeVisits')} onPress={seeVisits} />
        </>
      );
    }
    if (!terms) {
      return problem ? <ErrorNotice error={problem} onRetry={query.refetch} /> : <Loading />;
    }
    return (
      <>
        <Terms terms={terms} isMove={Boolean(moving)} />
        {terms.access && (
          <AccessChoice
            access={terms.access}
            start={terms.slot.start}
            allowed={allowAccess}
            onChange={setAllowAccess}
          />
        )}
        <Problem failure={failure} priceChanged={terms.slot.price !== slot.price} />
        {!online && (
          <Notice tone="warning" icon="wifi-off">
            {t('booking.confirm.offline')}
          </Notice>
        )}
        <Button
          label={t(moving ? 'booking.confirm.move' : 'common.confirm')}
          busy={busy}
          disabled={!online}
          onPress={() => confirm(terms, allowAccess && terms.access?.allowed === false)}
        />
      </>
    );
  }

  return (
    <Sheet
      open
      locked={busy}
      title={when.zoned(when.title((terms?.slot ?? slot).start, 'weekdayDateTime'))}
      onClose={close}
    >
      {content()}
    </Sheet>
  );
}

interface ProblemProps {
  failure: Failure | undefined;
  priceChanged: boolean;
}

/** What stands in the way of a booking that can still be confirmed. */
function Problem({ failure, priceChanged }: ProblemProps): ReactElement | null {
  const { t } = useTranslation();
  if (failure && NO_ANSWER.includes(failure.code)) {
    return <Notice tone="warning">{t('booking.confirm.unanswered')}</Notice>;
  }
  if (failure ? failure.code === 'price_changed' : priceChanged) {
    return <Notice tone="warning">{t('errors.price_changed')}</Notice>;
  }
  return <ErrorNotice error={failure} />;
}
