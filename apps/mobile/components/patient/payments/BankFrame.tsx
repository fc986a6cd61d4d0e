import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Loading, Notice } from '@/components/ui';
import { apiOrigin } from '@/lib/api-address';
import { isSafeBankAddress } from '@/components/patient/payments/bank-address';

export function mayOpen(address: string): boolean {
  return isSafeBankAddress(address, __DEV__ ? apiOrigin : null);
}

/** Nothing is read from the page or its address: only the server learns the result, from the bank. */
export function BankFrame({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<'notSecure' | 'failed' | null>(null);

  if (trouble) {
    const retry = { label: t('common.retry'), onPress: () => setTrouble(null) };
    return (
      <View className="p-4">
        <Notice action={retry}>{t(`payments.bankPage.${trouble}`)}</Notice>
      </View>
    );
  }
  return (
    <WebView
      testID="bank-page"
      source={{ uri: url }}
      // An address outside this list would be handed to another app, so all come to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url: address, isTopFrame }) => {
        // 3-D Secure pages make blank frames.
        if (mayOpen(address) || address.startsWith('about:')) return true;
        if (isTopFrame !== false) setTrouble('notSecure');
        return false;
      }}
      onError={() => setTrouble('failed')}
      incognito
      mixedContentMode="never"
      setSupportMultipleWindows={false}
      startInLoadingState
      renderLoading={() => (
        <View className="absolute inset-0 justify-center bg-page">
          <Loading />
        </View>
      )}
    />
  );
}
