import { screens, type Card as SavedCard } from '@portal/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  Panel,
  QueryState,
  Screen,
} from '@/components/ui';
import { useOnline } from '@/lib/connection';
import {
  ALL_CARDS,
  useCardsQuery,
  useRemoveCardMutation,
  useSetDefaultCardMutation,
} from '@/store/cards';
import { CardItem } from './CardItem';
import { cardName } from './words';

export function CardsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useCardsQuery(ALL_CARDS);
  return (
    <Screen title={t('payments.cards.title')} back={screens.profile}>
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="credit-card"
              title={t('payments.cards.empty')}
              message={t('payments.cards.emptyHint')}
            />
          ) : (
            <>
              {items.map((card) => (
                <ManagedCard key={card.id} card={card} />
              ))}
              <Panel tone="info" icon="shield">
                {t('payments.cards.safety')}
              </Panel>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function ManagedCard({ card }: { card: SavedCard }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [setDefault, promotion] = useSetDefaultCardMutation();
  const [remove, removal] = useRemoveCardMutation();
  const [confirming, setConfirming] = useState(false);
  const name = cardName(t, card);
  const request = { params: { id: card.id } };
  const labelled = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: `${label}: ${name}`,
  });

  return (
    <Card>
      <CardItem card={card} />
      <ErrorNotice error={promotion.error} />
      <ButtonRow>
        {!card.isDefault && !card.expired && (
          <Button
            variant="outline"
            {...labelled(t('payments.cards.makeDefault'))}
            busy={promotion.isLoading}
            disabled={!online}
            onPress={() => void setDefault(request)}
          />
        )}
        <Button
          variant="softDanger"
          {...labelled(t('payments.cards.remove'))}
          disabled={!online}
          onPress={() => setConfirming(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        open={confirming}
        onClose={() => setConfirming(false)}
        title={t('payments.cards.removeTitle', { card: name })}
        confirmLabel={t('payments.cards.removeConfirm')}
        onConfirm={() => void remove(request).then(({ error }) => setConfirming(Boolean(error)))}
        destructive
        busy={removal.isLoading}
        disabled={!online}
        error={removal.error}
      >
        {t('payments.cards.removeBody')}
      </ConfirmSheet>
    </Card>
  );
}
