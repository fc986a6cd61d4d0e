import { ALL_PARTS, EMPTY_SCOPE, uniteScopes, type AccessRequest } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeButton } from '@/components/patient/sharing/ChangeButton';
import { listScope } from '@/components/patient/sharing/scope-words';
import { SharingSheet } from '@/components/patient/sharing/SharingSheet';
import { Avatar, ButtonRow, Card, ErrorNotice, Item } from '@/components/ui';
import { useDeclineAccessRequestMutation } from '@/store/consents';

export function RequestCard({ request }: { request: AccessRequest }): ReactElement {
  const { t } = useTranslation();
  const [decline, { isLoading, error }] = useDeclineAccessRequestMutation();
  const [answering, setAnswering] = useState(false);
  const { visitId, start, end, parts, consent } = request;
  const { personId, granteeId: doctorId, name: doctorName } = consent;
  const asked = { parts, includePrivate: false };
  const current = consent.visits.find(({ id }) => id === visitId) ?? EMPTY_SCOPE;

  return (
    <Card tone="warning">
      <Item
        leading={<Avatar name={doctorName} tone="warning" />}
        title={doctorName}
        subtitle={
          parts.length === ALL_PARTS.length
            ? t('consent.request', { start })
            : t('consent.requestParts', { start, parts: listScope(t, asked) })
        }
      />
      <ErrorNotice error={error} />
      <ButtonRow>
        <ChangeButton
          variant="outline"
          label={t('consent.actions.decline')}
          about={doctorName}
          busy={isLoading}
          onPress={() => void decline({ params: { id: visitId } })}
        />
        <ChangeButton
          label={t('consent.actions.allow')}
          about={doctorName}
          disabled={isLoading}
          onPress={() => setAnswering(true)}
        />
      </ButtonRow>
      {answering && (
        <SharingSheet
          visit={{ id: visitId, end, personId, doctorId, doctorName }}
          current={current}
          initial={uniteScopes([current, asked])}
          onClose={() => setAnswering(false)}
        />
      )}
    </Card>
  );
}
