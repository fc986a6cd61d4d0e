import type { Card as SavedCard } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, GroupLabel, IconDisc, Item } from '@/components/ui';
import { CardItem } from './CardItem';

interface Props {
  cards: SavedCard[];
  /** Null is a new card. */
  cardId: string | null;
  onChange: (cardId: string | null) => void;
}

export function PayWithChoice({ cards, cardId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel>{t('payments.payWith')}</GroupLabel>
      <View role="radiogroup" aria-label={t('payments.payWith')} className="gap-3">
        {cards.map((card) => (
          <Card
            key={card.id}
            {...(!card.expired && {
              selected: card.id === cardId,
              onPress: () => onChange(card.id),
            })}
          >
            <CardItem card={card} />
          </Card>
        ))}
        <Card selected={cardId === null} onPress={() => onChange(null)}>
          <Item
            leading={<IconDisc icon="plus" tone="neutral" />}
            title={t('payments.newCard')}
            subtitle={t('payments.newCardHint')}
          />
        </Card>
      </View>
    </>
  );
}
