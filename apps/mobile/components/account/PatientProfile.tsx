import { fullName, screens } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileSwitcher } from '@/components/patient/ProfileSwitcher';
import { Avatar, Card, GroupLabel, Item, Row, Rows } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useMe } from '@/context/session';
import { AssociatedPersons } from './AssociatedPersons';
import { LanguageRow } from './LanguageRow';
import { PersonalData } from './PersonalData';

const LINKS = {
  consents: { icon: 'shield', tone: 'good', href: screens.consents },
  invoices: { icon: 'file-text', tone: 'info', href: '/invoices' },
  cards: { icon: 'credit-card', tone: 'info', href: '/cards' },
  devices: { icon: 'smartphone', tone: 'neutral', href: screens.devices },
  requestDeletion: { icon: 'trash-2', tone: 'danger', href: '/delete-account' },
} as const;

function Link({ to }: { to: keyof typeof LINKS }): ReactElement {
  const { t } = useTranslation();
  const { href, ...look } = LINKS[to];
  return <Row {...look} title={t(`profile.${to}`)} onPress={() => router.push(href)} />;
}

/** The open profile's person comes first. What belongs to the account is never shown as theirs. */
export function PatientProfile(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { person, relation, canSeeRecords } = useProfile();
  const name = fullName(person);
  const isOwn = relation === 'self';
  const consents = canSeeRecords && <Link to="consents" />;

  return (
    <>
      <ProfileSwitcher />
      <Card>
        <Item
          large
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t(isOwn ? 'profile.identified' : `profile.relations.${relation}`)}
        />
      </Card>
      {!isOwn && (
        <>
          {consents && <Rows>{consents}</Rows>}
          <PersonalData person={person} />
          <GroupLabel>
            {t('profile.account', { name: me.person && fullName(me.person) })}
          </GroupLabel>
        </>
      )}
      <Rows>
        {isOwn && consents}
        <Link to="invoices" />
        <Link to="cards" />
        <Link to="devices" />
        <LanguageRow />
      </Rows>
      {isOwn && <PersonalData phone={me.phone} person={person} />}
      <AssociatedPersons />
      <Rows danger>
        <Link to="requestDeletion" />
      </Rows>
    </>
  );
}
