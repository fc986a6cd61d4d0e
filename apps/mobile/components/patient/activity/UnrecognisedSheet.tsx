import { consentId, type AccessLogEntry } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RevokeStep } from '@/components/patient/consents/RevokeStep';
import { AccessProblemSheet } from '@/components/patient/help/AccessProblemSheet';
import { ChangeButton } from '@/components/patient/sharing/ChangeButton';
import { Button, ErrorNotice, GroupLabel, QueryState, Sheet, Text } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useConsentQuery, useUpdateConsentMutation } from '@/store/consents';

interface UnrecognisedSheetProps {
  /** A line that names a doctor or facility. */
  entry: AccessLogEntry;
  sentence: string;
  open: boolean;
  onClose: () => void;
}

/**
 * Offers to revoke first, since that stops the harm, and then takes the report.
 * It stays mounted while closed, so that the report's draft is kept.
 */
export function UnrecognisedSheet({
  entry,
  sentence,
  open,
  onClose,
}: UnrecognisedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { personId } = useProfile();
  const [reporting, setReporting] = useState(false);
  const [update, { isLoading, error, data: revoked, reset }] = useUpdateConsentMutation();
  const granteeType = entry.granteeType ?? 'doctor';
  const id = consentId({ personId, granteeType, granteeId: entry.granteeId ?? '' });
  const query = useConsentQuery({ params: { id } });
  const isReportNext = reporting || revoked !== undefined;
  const isRevoked = query.currentData?.reason === 'revoked';

  function close(): void {
    setReporting(false);
    reset();
    onClose();
  }

  return (
    <>
      <Sheet
        open={open && !isReportNext}
        title={t('help.problem.accessTitle')}
        subtitle={sentence}
        locked={isLoading}
        onClose={close}
      >
        <QueryState query={query}>
          {(consent) =>
            isRevoked ? (
              <Text>{t('consent.activity.alreadyRevoked', { name: consent.name })}</Text>
            ) : (
              <>
                <GroupLabel>{t('consent.activity.ifRevoked')}</GroupLabel>
                <RevokeStep consent={consent} />
                <ErrorNotice error={error} />
                <ChangeButton
                  variant="danger"
                  label={t('consent.activity.revokeAndReport')}
                  busy={isLoading}
                  onPress={() => void update({ params: { id }, body: { granted: false } })}
                />
              </>
            )
          }
        </QueryState>
        <Button
          variant="outline"
          label={t(isRevoked ? 'help.problem.title' : 'consent.activity.onlyReport')}
          disabled={isLoading}
          onPress={() => setReporting(true)}
        />
      </Sheet>
      <AccessProblemSheet
        open={open && isReportNext}
        lineId={entry.id}
        subtitle={revoked ? t('consent.saved.closed', { name: revoked.name }) : sentence}
        onClose={close}
      />
    </>
  );
}
