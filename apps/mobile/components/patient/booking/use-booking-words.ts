import type { Facility } from '@portal/contract';
import { useTranslation } from 'react-i18next';
import { useWhen } from '@/components/ui';

interface BookingWords {
  price(amount: number): string;
}

export function useBookingWords(): BookingWords {
  const { t } = useTranslation();
  const when = useWhen();
  return {
    price: (amount) => (amount === 0 ? t('common.free') : when.amd(amount)),
  };
}

export function joinFilled(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** The national system's address may or may not name the city. */
export function addressOf({ address, city }: Facility): string {
  return address.includes(city) ? address : joinFilled([address, city], ', ');
}
