import type { DoctorAtFacility } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Item } from '@/components/ui';
import { useBookingWords } from './use-booking-words';

interface Props {
  doctor: DoctorAtFacility;
  trailing?: ReactNode;
}

export function DoctorItem({ doctor, trailing }: Props): ReactElement {
  const words = useBookingWords();
  return (
    <Item
      leading={<Avatar name={doctor.name} />}
      title={doctor.name}
      subtitle={words.practice(doctor)}
      trailing={trailing}
    />
  );
}
