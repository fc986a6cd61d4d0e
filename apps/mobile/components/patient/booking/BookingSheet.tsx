import { isSameScope, type CallTaker, type Slot, type Visit } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  offeredScope,
  SharingEditor,
  type ChosenSharing,
} from '@/components/patient/sharing/SharingEditor';
import { useSeeBookedVisits } from '@/components/patient/visits/see-booked-visits';
import { Button, ErrorNotice, Loading, Notice, Sheet, useWhen } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useOnline } from '@/lib/connection';
import { failureOf, isUnanswered, type Failure } from '@/lib/failure';
import { useBookingTermsQuery } from '@/store/visits';
import { AccessRow } from './AccessRow';
import { CallRows } from './CallRows';
import type { ChosenSlot } from './chosen-slot';
import { OtherTimes } from './OtherTimes';
import { Terms, TermsSummary } from './Terms';
import { useConfirm } from './use-confirm';

/** Refusals of this one slot, after which another time of the same provider may do. */
const SLOT_REFUSALS: Failure['code'][] = [
  'slot_taken',
  'slot_past',
  'visit_overlap',
  'move_mismatch',
];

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
  const seeBookedVisits = useSeeBookedVisits();
  const { offer, slot } = choice;
  const close = (): void => onChange(null);
  const [sharing, setSharing] = useState<ChosenSharing>();
  const [callTaker, setCallTaker] = useState<CallTaker>();
  const [choosingParts, setChoosingParts] = useState(false);
  const { confirm, reset, busy, failure } = useConfirm(moving?.id, close);
  const query = useBookingTermsQuery({
    query: { slotId: slot.id, personId: moving?.personId ?? personId, moveVisitId: moving?.id },
  });
  const terms = query.currentData;
  // Once the terms show, only Confirm decides: a slot that looks taken may be taken by this booking.
  const problem = terms ? failure : failureOf(query.error);
  const isSlotRefused = problem !== undefined && SLOT_REFUSALS.includes(problem.code);
  // A repeat returns the first booking as it was made, so a choice changed now would be lost.
  const mayBeBooked = busy || (failure !== undefined && failure.code !== 'price_changed');

  function choose(other: Slot): void {
    reset();
    onChange({ offer, slot: other });
  }

  function seeVisits(): void {
    close();
    seeBookedVisits();
  }

  function content(): ReactElement {
    if (isSlotRefused) {
      return (
        <>
          <Notice>{problem.message}</Notice>
          <OtherTimes refused={choice} onChoose={choose} />
          <Button variant="outline" label={t('booking.confirm.otherTime')} onPress={close} />
        </>
      );
    }
    if (problem?.code === 'visit_limit') {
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
        <Terms terms={terms} isMove={Boolean(moving)}>
          {terms.slot.serviceType === 'consultation' && (
            <CallRows
              terms={terms}
              chosen={callTaker}
              onChoose={moving || mayBeBooked ? undefined : setCallTaker}
            />
          )}
          {terms.access && (
            <AccessRow
              access={terms.access}
              sharing={sharing}
              slot={terms.slot}
              onChange={mayBeBooked ? undefined : () => setChoosingParts(true)}
            />
          )}
        </Terms>
        {/* During or after a try, the visit that fills the limit may be this very booking. */}
        {terms.atVisitLimit && !busy && !failure && (
          <Notice
            tone="warning"
            action={{ label: t('booking.confirm.seeVisits'), onPress: seeVisits }}
          >
            {t('errors.visit_limit')}
          </Notice>
        )}
      </>
    );
  }

  const isRefused = isSlotRefused || problem?.code === 'visit_limit';
  const footer = terms && !isRefused && (
    <>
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
        onPress={() => confirm(terms, sharing, callTaker?.personId)}
      />
    </>
  );

  if (choosingParts && terms?.access) {
    const { access, doctor, patient } = terms;
    // The booking carries a choice only where the patient has changed something.
    const keep = (chosen: ChosenSharing): void => {
      setSharing(isSameScope(chosen, access) && !chosen.narrowOthers ? undefined : chosen);
      setChoosingParts(false);
    };
    return (
      <SharingEditor
        visit={{
          id: moving?.id,
          end: terms.slot.end,
          personId: patient.id,
          doctorId: doctor.id,
          doctorName: doctor.name,
        }}
        current={access}
        initial={sharing ?? offeredScope(access)}
        onSave={keep}
        onClose={() => setChoosingParts(false)}
      />
    );
  }
  return (
    <Sheet
      open
      locked={busy}
      title={when.zoned(when.title((terms?.slot ?? slot).start, 'weekdayDateTime'))}
      subtitle={terms && <TermsSummary terms={terms} />}
      onClose={close}
      namesPatient={Boolean(terms)}
      footer={footer}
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
  if (failure && isUnanswered(failure.code)) {
    return <Notice tone="warning">{t('booking.confirm.unanswered')}</Notice>;
  }
  if (failure ? failure.code === 'price_changed' : priceChanged) {
    return <Notice tone="warning">{t('errors.price_changed')}</Notice>;
  }
  return <ErrorNotice error={failure} />;
}
