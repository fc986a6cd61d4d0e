import type { ServiceType, Slot } from '@portal/contract';

/** Which of a provider's slots are wanted. */
export interface SlotFilter {
  providerId: string;
  serviceType: ServiceType;
  serviceCode?: string;
  facilityId?: string;
  /** Set for a move, which keeps the visit's price. */
  price?: number;
}

/** The slot that the Confirm sheet is open for. */
export interface ChosenSlot {
  offer: SlotFilter;
  slot: Slot;
}
