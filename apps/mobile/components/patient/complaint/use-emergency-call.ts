import { openURL } from 'expo-linking';
import { useMe } from '@/context/session';

export function useEmergencyCall(): { number: string; call: () => void } {
  const number = useMe().emergencyNumber;
  // On a device that cannot call, the number on the button is what helps.
  return { number, call: () => void openURL(`tel:${number}`).catch(() => undefined) };
}
