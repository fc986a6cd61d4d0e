import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useSendVisitProblemMutation, useVisitProblemQuery } from '@/store/help';
import { followClock } from '@/store/visits';
import { ProblemNews } from './ProblemNews';
import { ProblemSheet } from './ProblemSheet';

/** Offers to report a problem while the server allows it, and then says what became of it. */
export function VisitProblem({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const params = { id: visitId };
  const own = useVisitProblemQuery({ params }, followClock).currentData;
  const [send, sending] = useSendVisitProblemMutation();
  const title = t('help.problem.title');
  return (
    <>
      {own?.problem && !open && <ProblemNews problem={own.problem} />}
      {own?.canSend && (
        <Button variant="outline" icon="flag" label={title} onPress={() => setOpen(true)} />
      )}
      <ProblemSheet
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        own={own}
        sending={sending}
        onSend={(text) => void send({ params, body: { text } })}
      />
    </>
  );
}
