import { formatPhone, type api, type ReplyOf } from '@portal/contract';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Loading, Notice, Sheet, Text } from '@/components/ui';
import { useTakeNumberMutation } from '@/store/consultation';

/** The number is taken at the press, and is shown before dialling, for a desk phone. */
export function usePhoneSheet(visitId: string): { open(): void; sheet: ReactElement } {
  const { t } = useTranslation();
  const [take, { data, error, isUninitialized, isLoading, reset }] = useTakeNumberMutation();
  const open = (): void => void take({ params: { id: visitId } });
  const sheet = (
    <Sheet open={!isUninitialized} onClose={reset} title={t('doctor.visit.call')}>
      {isLoading && <Loading />}
      <ErrorNotice error={error} onRetry={open} />
      {data && <Contact {...data} />}
    </Sheet>
  );
  return { open, sheet };
}

function Contact({ contact }: ReplyOf<typeof api.readCallNumber>): ReactElement {
  const { t } = useTranslation();
  const [cannotDial, setCannotDial] = useState(false);
  if (!contact) return <Notice tone="warning">{t('doctor.visit.nobodyAnswers')}</Notice>;
  return (
    <>
      <Text>{contact.isPatient ? contact.name : t('doctor.visit.guardianAnswers', contact)}</Text>
      <Button
        icon="phone-call"
        label={t('doctor.visit.dial', { phone: formatPhone(contact.phone) })}
        onPress={() => void openURL(`tel:${contact.phone}`).catch(() => setCannotDial(true))}
      />
      {cannotDial && <Notice tone="warning">{t('doctor.visit.cannotDial')}</Notice>}
    </>
  );
}
