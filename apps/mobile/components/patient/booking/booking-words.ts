import type { Facility } from '@portal/contract';

export function joinFilled(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** The national system's address may or may not name the city. */
export function addressOf({ address, city }: Facility): string {
  return address.includes(city) ? address : joinFilled([address, city], ', ');
}
