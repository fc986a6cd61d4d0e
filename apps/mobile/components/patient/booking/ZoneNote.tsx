import type { ReactElement } from 'react';
import { DetailLine, useWhen } from '@/components/ui';

/** Shown only on a phone that keeps another time than Yerevan's. */
export function ZoneNote(): ReactElement | null {
  const { zoneNote } = useWhen();
  return zoneNote ? <DetailLine icon="globe">{zoneNote}</DetailLine> : null;
}
