import type { AccessRequest } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ButtonRow, Card, ErrorNotice, Item } from '@/components/ui';
import { useDeclineAccessRequestMutation } from '@/store/consents';
import { ChangeButton } from './ChangeButton';

interface RequestCardProps {
  request: AccessRequest;
  onAllow: () => void;
}

export function RequestCard({ request, onAllow }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const [decline, { isLoading, error }] = useDeclineAccessRequestMutation();
  const { visitId, start, consent } = request;

  return (
    <Card tone="warning">
      <Item
        leading={<Avatar name={consent.name} tone="warning" />}
        title={consent.name}
        subtitle={t('consent.request', { start })}
      />
      <ErrorNotice error={error} />
      <ButtonRow>
        <ChangeButton
          variant="outline"
          label={t('consent.actions.decline')}
          about={consent.name}
          busy={isLoading}
          onPress={() => void decline({ params: { id: visitId } })}
        />
        <ChangeButton
          label={t('consent.actions.allow')}
          about={consent.name}
          disabled={isLoading}
          onPress={onAllow}
        />
      </ButtonRow>
    </Card>
  );
}
