import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { apiOrigin } from '@/lib/api-address';
import { isSafeBankAddress } from './bank-address';

/** The portal's content security policy holds the frame's later addresses to the same rule. */
export function mayOpen(address: string): boolean {
  return isSafeBankAddress(address, apiOrigin);
}

export function BankFrame({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <iframe
      src={url}
      title={t('payments.bankPage.title')}
      sandbox="allow-forms allow-scripts allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
