import type { Provider, Slot } from '@portal/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Grid, IconDisc, Item, Option, Text, useWhen } from '@/components/ui';
import { useDirectoryWords } from '@/components/directory/directory-words';
import { DoctorItem } from './DoctorItem';
import type { ChosenSlot } from './chosen-slot';
import { joinFilled } from './booking-words';

interface Props {
  provider: Provider;
  onChoose(choice: ChosenSlot): void;
}

/** The first time, and beside it the first that can be cancelled, or else simply the second. */
function quickTimes({ slots: [first, second], firstCancellable }: Provider): Slot[] {
  const other = firstCancellable && firstCancellable.id !== first?.id ? firstCancellable : second;
  return [first, other].filter((slot) => slot !== undefined);
}

export function ProviderCard({ provider, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const service = useDirectoryWords().service(provider);
  const { id, serviceType, facility, facilityId } = provider;
  const serviceCode = provider.service?.code;
  const offer = { providerId: id, serviceType, serviceCode, facilityId };
  const name = provider.service ? `${service}, ${facility.name}` : provider.name;
  const price = (
    <Text weight="bold" color="price">
      {when.price(provider.price)}
    </Text>
  );

  return (
    <Card>
      {provider.service ? (
        <Item
          leading={<IconDisc icon={serviceType === 'lab' ? 'droplet' : 'activity'} tone="good" />}
          title={service}
          subtitle={joinFilled([facility.name, facility.city], ' · ')}
          trailing={price}
        />
      ) : (
        <DoctorItem doctor={provider} detail={provider.languages.join(', ')} trailing={price} />
      )}
      <Grid columns={3} stretch>
        {quickTimes(provider).map((slot) => (
          <Option
            key={slot.id}
            label={when.short(slot.start)}
            detail={slot.price === provider.price ? undefined : when.price(slot.price)}
            accessibilityLabel={t('booking.find.timeWith', { time: when.short(slot.start), name })}
            onPress={() => onChoose({ offer, slot })}
          />
        ))}
        <Option
          label={t('booking.find.moreTimes')}
          accessibilityLabel={t('booking.find.moreTimesWith', { name })}
          onPress={() =>
            router.push({
              pathname: '/providers/[id]',
              params: { id, serviceType, facilityId, ...(serviceCode && { serviceCode }) },
            })
          }
        />
      </Grid>
    </Card>
  );
}
