import { formatPhone } from '@portal/contract';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, Sheet, Text } from '@/components/ui';
import { useOnline } from '@/lib/connection';
import { useCallNumberQuery } from '@/store/visits';

/** The number is asked for at the press, and is shown before dialling, for a desk phone. */
export function CallPatient({
  visitId,
  allowed,
}: {
  visitId: string;
  allowed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const label = t('doctor.visit.call');
  return (
    <>
      <Button
        variant="outline"
        icon="phone-call"
        label={label}
        disabled={!allowed || !online}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open && allowed} onClose={() => setOpen(false)} title={label}>
        <Contact visitId={visitId} />
      </Sheet>
    </>
  );
}

function Contact({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCallNumberQuery({ params: { id: visitId } });
  const [cannotDial, setCannotDial] = useState(false);
  return (
    <QueryState query={query}>
      {({ contact }) =>
        contact ? (
          <>
            <Text>
              {contact.isPatient ? contact.name : t('doctor.visit.guardianAnswers', contact)}
            </Text>
            <Button
              icon="phone-call"
              label={t('doctor.visit.dial', { phone: formatPhone(contact.phone) })}
              onPress={() => void openURL(`tel:${contact.phone}`).catch(() => setCannotDial(true))}
            />
            {cannotDial && <Notice tone="warning">{t('doctor.visit.cannotDial')}</Notice>}
          </>
        ) : (
          <Notice tone="warning">{t('doctor.visit.nobodyAnswers')}</Notice>
        )
      }
    </QueryState>
  );
}
