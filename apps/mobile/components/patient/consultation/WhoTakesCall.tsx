import type { VisitDetail } from '@portal/contract';
import type { ReactElement } from 'react';
import { ErrorNotice, Panel } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useChooseCallTakerMutation } from '@/store/consultation';
import { CallTakerChoice, PhoneLine } from './CallTakerChoice';

/** A booked consultation's call taker, who can be changed until the visit closes. */
export function WhoTakesCall({ visit }: { visit: VisitDetail }): ReactElement | null {
  const online = useOnline();
  const [choose, { isLoading, error }] = useChooseCallTakerMutation();
  if (!visit.callTaker) return null;
  return (
    <Panel>
      <PhoneLine taker={visit.callTaker} video={Boolean(visit.consultation?.video)} />
      <CallTakerChoice
        callTakerOptions={visit.callTakerOptions}
        taker={visit.callTaker}
        disabled={!online || isLoading}
        onChoose={({ personId }) => void choose({ params: { id: visit.id }, body: { personId } })}
      />
      <ErrorNotice error={error} />
    </Panel>
  );
}
