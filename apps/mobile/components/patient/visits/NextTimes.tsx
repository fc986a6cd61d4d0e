import type { Visit } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { BookingSheet } from '../booking/BookingSheet';
import type { ChosenSlot } from '../booking/chosen-slot';
import { OtherTimes } from '../booking/OtherTimes';

/** For a visit that lost its slot: the same doctor's nearest free times, each one tap from Confirm. */
export function NextTimes({ visit }: { visit: Visit }): ReactElement {
  const [choice, setChoice] = useState<ChosenSlot | null>(null);
  const { doctorId, serviceType, service, facility, slotId, start, end, priceAmd } = visit;
  const offer = {
    providerId: doctorId,
    serviceType,
    serviceCode: service?.code,
    facilityId: facility.id,
  };
  return (
    <>
      <OtherTimes
        refused={{
          offer,
          slot: { ...offer, id: slotId, start, end, price: priceAmd, free: false },
        }}
        onChoose={(slot) => setChoice({ offer, slot })}
      />
      {choice && <BookingSheet choice={choice} onChange={setChoice} />}
    </>
  );
}
