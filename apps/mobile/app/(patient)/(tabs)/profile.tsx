import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Help } from '@/components/account/Help';
import { LanguageRow } from '@/components/account/LanguageRow';
import { PatientProfile } from '@/components/account/PatientProfile';
import { PersonalData } from '@/components/account/PersonalData';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Rows, Screen } from '@/components/ui';
import { useMe, useSession } from '@/context/session';

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const isIdentified = useSession().status === 'patient';
  const { phone } = useMe();
  return (
    <Screen title={t('frame.tabs.profile')} tab>
      {isIdentified ? <PatientProfile /> : <PersonalData phone={phone} />}
      <Rows>
        {!isIdentified && <LanguageRow />}
        <Help as="row" />
      </Rows>
      <Rows danger>
        <SignOutRow />
      </Rows>
    </Screen>
  );
}
