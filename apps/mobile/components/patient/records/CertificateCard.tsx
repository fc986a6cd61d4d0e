import { fullName, type Certificate } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDocument } from '@/components/documents/use-share-document';
import { recordedDate } from '@/components/record/recorded-date';
import { Button, Card, IconDisc, Item, Notice, Panel, Text } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useLanguage } from '@/lib/i18n';
import { certificateDocument } from './certificate-document';
import { CertificateQr } from './CertificateQr';
import { doseWords } from './dose-words';

export function CertificateCard({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { person } = useProfile();
  const { qrPayload, certId, doses, demo } = certificate;

  if (!qrPayload && doses.length === 0) {
    return (
      <Card>
        <Item
          leading={<IconDisc icon="shield" tone="neutral" />}
          title={t('covid.noCertificate')}
          subtitle={t('covid.noCertificateHint')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Item
        leading={<IconDisc icon="shield" tone="good" />}
        title={fullName(person)}
        subtitle={recordedDate(person.birthDate, language) ?? undefined}
      />
      {qrPayload ? <CertificateQr payload={qrPayload} /> : <Text>{t('covid.notIssued')}</Text>}
      {certId && (
        <Text variant="small" className="text-center">
          {certId}
        </Text>
      )}
      {demo && (
        <Panel tone="warning" icon="info">
          {t('covid.demo')}
        </Panel>
      )}
      {doses.map((dose, position) => {
        const { title, date, notes } = doseWords(dose, t, language);
        return (
          <Item
            key={position}
            leading={
              dose.subpotent ? (
                <IconDisc icon="alert-triangle" tone="warning" size="small" />
              ) : (
                <IconDisc icon="check" tone="good" size="small" />
              )
            }
            title={[title, dose.vaccine].filter(Boolean).join(' · ')}
            subtitle={[date, ...notes].join(' · ')}
          />
        );
      })}
      {qrPayload && <ShareButton certificate={certificate} />}
    </Card>
  );
}

function ShareButton({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { person } = useProfile();
  const pdf = useShareDocument(() => certificateDocument(certificate, person, t, language));
  return (
    <>
      {pdf.error !== undefined && <Notice>{t('covid.shareFailed')}</Notice>}
      <Button label={t('covid.share')} icon="share" busy={pdf.busy} onPress={pdf.share} />
    </>
  );
}
