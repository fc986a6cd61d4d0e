import {
  describeIssue,
  MAX_PROBLEM_LENGTH,
  ProblemText,
  type OwnProblem,
  type Problem,
} from '@portal/contract';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Field, Panel, Sheet } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { ProblemNews } from './ProblemNews';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Undefined until it is known. The form shows meanwhile, since the server checks again. */
  own: OwnProblem | undefined;
  sending: { isLoading: boolean; error?: unknown; data?: Problem };
  onSend: (text: string) => void;
}

function mistakeIn(draft: string, t: TFunction): string | undefined {
  if (draft.length > MAX_PROBLEM_LENGTH) {
    return t('help.problem.tooLong', { length: draft.length, max: MAX_PROBLEM_LENGTH });
  }
  const issue = ProblemText.safeParse(draft).error?.issues[0];
  return issue && describeIssue(issue, t);
}

/** The draft outlives a closed sheet, so a slip of the finger loses nothing. */
export function ProblemSheet({ own, sending, onSend, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [draft, setDraft] = useState('');
  const [tried, setTried] = useState(false);
  const problem = own?.problem ?? sending.data;
  const mistake = mistakeIn(draft, t);

  if (problem) {
    return (
      <Sheet {...sheet}>
        <ProblemNews problem={problem} />
        <Button label={t('common.done')} onPress={sheet.onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet} locked={sending.isLoading}>
      <Field
        label={t('help.problem.label')}
        hint={t('help.problem.hint')}
        value={draft}
        onChangeText={setDraft}
        error={tried || draft.length > MAX_PROBLEM_LENGTH ? mistake : undefined}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 120, maxHeight: 200 }}
      />
      {!online && (
        <Panel tone="neutral" icon="wifi-off">
          {t('help.problem.needsConnection')}
        </Panel>
      )}
      <ErrorNotice error={sending.error} />
      <Button
        label={t('help.problem.send')}
        busy={sending.isLoading}
        disabled={!online}
        onPress={() => (mistake ? setTried(true) : onSend(draft))}
      />
    </Sheet>
  );
}
