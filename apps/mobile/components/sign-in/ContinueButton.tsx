import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

export function ContinueButton(props: { onPress: () => void; busy?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.continue')}
      variant="success"
      large
      trailingIcon="arrow-right"
      {...props}
    />
  );
}
