import type { Visit } from '@portal/contract';
import type { ReactElement } from 'react';
import { Text, useRich } from '@/components/ui';
import { LocalTime } from '@/components/visits/LocalTime';
import { useNow } from '@/lib/clock';
import { sentenceOf } from './sentence';

export function VisitSentence({
  visit,
  isInRoom,
  className,
}: {
  visit: Visit;
  isInRoom?: boolean;
  className?: string;
}): ReactElement {
  const rich = useRich();
  const now = useNow();
  const sentence = sentenceOf(visit, now, { isInRoom });
  const isAhead = visit.status === 'booked' && now < new Date(visit.expectedStart);
  return (
    <>
      {sentence && (
        <Text aria-live="polite" className={className}>
          {rich(sentence.key, { at: sentence.at })}
        </Text>
      )}
      {isAhead && <LocalTime at={visit.expectedStart} />}
    </>
  );
}
