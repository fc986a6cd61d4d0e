import type { Card } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconDisc, Item } from '@/components/ui';
import { cardName } from './words';

export function CardItem({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const { expiry, expired, isDefault } = card;
  return (
    <Item
      leading={
        <IconDisc
          icon={expired ? 'alert-circle' : 'credit-card'}
          tone={expired ? 'danger' : 'info'}
        />
      }
      title={cardName(t, card)}
      subtitle={t(expired ? 'payments.cards.expired' : 'payments.cards.expires', { expiry })}
      trailing={isDefault && <Chip tone="info" icon="star" label={t('payments.cards.default')} />}
    />
  );
}
