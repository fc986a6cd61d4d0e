import { fullName, screens, type Person } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssociatedPersons } from '@/components/account/AssociatedPersons';
import { Help } from '@/components/account/Help';
import { LanguageRow } from '@/components/account/LanguageRow';
import { PersonalData } from '@/components/account/PersonalData';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Avatar, Card, Item, Row, Rows, Screen } from '@/components/ui';
import { useSession } from '@/context/session';

const LINKS = [
  { name: 'consents', icon: 'shield', tone: 'good', href: screens.consents },
  { name: 'invoices', icon: 'file-text', tone: 'info', href: '/invoices' },
  { name: 'cards', icon: 'credit-card', tone: 'info', href: '/cards' },
] as const;

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const person = session.status === 'patient' ? session.me.person : null;
  return (
    <Screen title={t('frame.tabs.profile')} tab>
      {person ? <PatientProfile person={person} /> : <PersonalData />}
      <Rows>
        <Help as="row" />
      </Rows>
      <Rows danger>
        <SignOutRow />
      </Rows>
    </Screen>
  );
}

function PatientProfile({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const name = fullName(person);
  return (
    <>
      <Card>
        <Item
          large
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('profile.identified')}
        />
      </Card>
      <Rows>
        {LINKS.map(({ name: link, href, ...look }) => (
          <Row
            key={link}
            {...look}
            title={t(`profile.${link}`)}
            onPress={() => router.push(href)}
          />
        ))}
        <LanguageRow />
      </Rows>
      <PersonalData />
      <AssociatedPersons />
      <Rows danger>
        <Row
          icon="trash-2"
          tone="danger"
          title={t('profile.requestDeletion')}
          onPress={() => router.push('/delete-account')}
        />
      </Rows>
    </>
  );
}
