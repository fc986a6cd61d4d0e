import { screens } from '@portal/contract';
import { router } from 'expo-router';
import { useProfile } from '@/context/profile';
import { createSignal } from '@/lib/signal';

/** Bookings clears its filters whenever this number changes. */
export const filterResets = createSignal(0);

/** Opens Bookings on the coming visits of this screen's person, whatever it showed last. */
export function useSeeBookedVisits(): () => void {
  const { personId, open } = useProfile();
  return () => {
    open(personId);
    filterResets.set(filterResets.get() + 1);
    router.dismissTo(screens.bookings);
  };
}
