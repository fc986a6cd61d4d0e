import { SECOND_MS } from '@portal/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';

interface Props {
  /** By the phone's clock. */
  resendAt: number;
  busy: boolean;
  onResend: () => void;
}

export function ResendCode({ resendAt, busy, onResend }: Props): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.ceil((resendAt - now) / SECOND_MS);
  if (seconds <= 0) {
    return (
      <Button label={t('signIn.code.resend')} variant="plain" busy={busy} onPress={onResend} />
    );
  }
  const wait = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Text color="muted" className="py-3 text-center">
      {t('signIn.code.resendIn', { wait })}
    </Text>
  );
}
