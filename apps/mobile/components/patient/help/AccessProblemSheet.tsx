import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessProblemQuery, useSendAccessProblemMutation } from '@/store/help';
import { ProblemSheet } from './ProblemSheet';

interface Props {
  /** The id of the line of the access log. Give it as the `key` too, so that each line has its draft. */
  lineId: string;
  /** The line's own sentence. */
  subtitle: string;
  open: boolean;
  onClose: () => void;
}

export function AccessProblemSheet({ lineId, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const params = { id: lineId };
  const own = useAccessProblemQuery({ params }, { skip: !sheet.open }).currentData;
  const [send, sending] = useSendAccessProblemMutation();
  return (
    <ProblemSheet
      {...sheet}
      title={t('help.problem.accessTitle')}
      own={own}
      sending={sending}
      onSend={(text) => void send({ params, body: { text } })}
    />
  );
}
