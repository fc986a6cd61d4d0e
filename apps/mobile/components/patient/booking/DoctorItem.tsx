import type { DoctorAtFacility } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Item } from '@/components/ui';
import { joinFilled, useBookingWords } from './use-booking-words';

interface Props {
  doctor: DoctorAtFacility;
  /** A further line under the specialty and clinic. */
  detail?: string;
  trailing?: ReactNode;
}

export function DoctorItem({ doctor, detail = '', trailing }: Props): ReactElement {
  const words = useBookingWords();
  return (
    <Item
      leading={<Avatar name={doctor.name} />}
      title={doctor.name}
      subtitle={joinFilled([words.practice(doctor), detail], '\n')}
      trailing={trailing}
    />
  );
}
