import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useOnline } from '@/lib/connection';

type ChangeButtonProps = ComponentProps<typeof Button> & {
  /** Whom it is about, for a screen reader, where several cards have the same buttons. */
  about?: string;
};

/** A button that leads to a change of consent, which is never queued offline. */
export function ChangeButton({ about, disabled, ...button }: ChangeButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const named = about && t('consent.actions.named', { action: button.label, name: about });
  return <Button {...button} accessibilityLabel={named} disabled={disabled || !isOnline} />;
}
