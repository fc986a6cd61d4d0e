import { formatPhone, type Person } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel, Row, Rows, Text, useWhen } from '@/components/ui';

/** Before identification there is only the phone, and of a dependant there is none. */
export function PersonalData({ phone, person }: { phone?: string; person?: Person }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const details = [
    { name: 'phone', icon: 'phone', value: phone && formatPhone(phone) },
    { name: 'nationalId', icon: 'credit-card', value: person?.nationalId },
    {
      name: 'birthDate',
      icon: 'calendar',
      value: person?.birthDate && when.date(person.birthDate, 'date'),
    },
    { name: 'sex', icon: 'user', value: person && t(`profile.sexes.${person.sex}`) },
    { name: 'address', icon: 'map-pin', value: person?.address },
  ] as const;

  return (
    <>
      <GroupLabel>{t('profile.personalData')}</GroupLabel>
      <Rows>
        {details.flatMap(({ name, icon, value }) =>
          value ? (
            <Row
              key={name}
              icon={icon}
              tone="neutral"
              title={value}
              subtitle={t(`profile.${name}`)}
            />
          ) : (
            []
          ),
        )}
      </Rows>
      {person && <Text variant="caption">{t('profile.readOnly')}</Text>}
    </>
  );
}
