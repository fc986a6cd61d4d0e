import { ADULT_AGE, ageOn } from '@portal/contract';
import { useProfile } from '@/context/profile';
import { useToday } from '@/lib/clock';

/** Whether the person for whom this screen acts is under 18. */
export function useIsChild(): boolean {
  const { person, relation } = useProfile();
  const today = useToday();
  return person.birthDate ? ageOn(person.birthDate, today) < ADULT_AGE : relation === 'child';
}
