import type { DoctorAtFacility } from '@portal/contract';
import type { ReactElement, ReactNode } from 'react';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { Avatar, Item } from '@/components/ui';
import { joinFilled } from './booking-words';

interface Props {
  doctor: DoctorAtFacility;
  /** A further line under the specialty and clinic. */
  detail?: string;
  trailing?: ReactNode;
}

export function DoctorItem({ doctor, detail = '', trailing }: Props): ReactElement {
  const words = useDirectoryWords();
  return (
    <Item
      leading={<Avatar name={doctor.name} />}
      title={doctor.name}
      subtitle={joinFilled([words.practice(doctor, doctor.facility), detail], '\n')}
      trailing={trailing}
    />
  );
}
