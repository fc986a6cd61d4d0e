import { fullName, screens } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel, Row, Rows, Text } from '@/components/ui';
import { useProfile } from '@/context/profile';
import { useMe } from '@/context/session';

export function AssociatedPersons(): ReactElement {
  const { t } = useTranslation();
  const { associations, associationsUnavailable } = useMe();
  const { open } = useProfile();
  return (
    <>
      <GroupLabel>{t('profile.associated')}</GroupLabel>
      {associations.length === 0 ? (
        <Text variant="caption">
          {t(associationsUnavailable ? 'errors.ehealth_unavailable' : 'profile.noAssociated')}
        </Text>
      ) : (
        <Rows>
          {associations.map(({ person, relation }) => (
            <Row
              key={person.id}
              icon="users"
              tone="violet"
              title={fullName(person)}
              subtitle={t(`profile.relations.${relation}`)}
              onPress={() => {
                open(person.id);
                router.navigate(screens.home);
              }}
            />
          ))}
        </Rows>
      )}
    </>
  );
}
