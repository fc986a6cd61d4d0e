import { formatPhone, type HelpContacts } from '@portal/contract';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel, QueryState, Row, Rows, Sheet, Text, type Query } from '@/components/ui';
import { useHelpQuery } from '@/store/help';

/** On a device that cannot open the address, what the row shows is what helps. */
const tryToOpen = (address: string): void => void openURL(address).catch(() => undefined);

function Contacts({ query }: { query: Query<HelpContacts> }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {({ supportPhone, privacyUrl, emergencyNumber }) => (
        <>
          <Rows>
            {supportPhone ? (
              <Row
                icon="phone"
                tone="good"
                title={t('help.call')}
                subtitle={formatPhone(supportPhone)}
                onPress={() => tryToOpen(`tel:${supportPhone}`)}
              />
            ) : (
              <Row icon="phone-off" tone="neutral" title={t('help.noPhone')} />
            )}
            {privacyUrl ? (
              <Row
                icon="shield"
                tone="info"
                title={t('help.privacy')}
                subtitle={privacyUrl}
                onPress={() => tryToOpen(privacyUrl)}
              />
            ) : null}
          </Rows>
          <Text>{t('help.problemHint')}</Text>
          <Panel tone="warning" icon="alert-triangle">
            {t('help.emergency', { number: emergencyNumber })}
          </Panel>
        </>
      )}
    </QueryState>
  );
}

/** Opens the support number and the privacy notice. It needs no account. */
export function Help({ as }: { as: 'row' | 'button' }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Fetched before it is asked for, so that a patient has the number without a connection.
  const query = useHelpQuery();
  const title = t('help.title');
  const show = (): void => setOpen(true);
  return (
    <>
      {as === 'row' ? (
        <Row icon="help-circle" tone="neutral" title={title} onPress={show} />
      ) : (
        <Button variant="plain" icon="help-circle" label={title} onPress={show} />
      )}
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Contacts query={query} />
      </Sheet>
    </>
  );
}
