import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Loading, Notice } from '@/components/ui';
import { apiOrigin } from '@/lib/api-address';
import { isAppLink, isSafeBankAddress } from './bank-address';

export function mayOpen(address: string): boolean {
  return isSafeBankAddress(address, __DEV__ ? apiOrigin : null);
}

/** Nothing is read from the page or its address: only the server learns the result, from the bank. */
export function BankFrame({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<'failed' | 'killed' | null>(null);
  const [refused, setRefused] = useState<string | null>(null);

  // Android reports every frame as the top one, so a refusal never takes the page away.
  function admit({ url: address }: { url: string }): boolean {
    // 3-D Secure pages make blank frames.
    if (mayOpen(address) || address.startsWith('about:')) return true;
    setRefused(address);
    return false;
  }

  if (trouble) {
    const retry = { label: t('common.retry'), onPress: () => setTrouble(null) };
    return (
      <View className="p-4">
        <Notice action={retry}>{t(`payments.bankPage.${trouble}`)}</Notice>
      </View>
    );
  }
  return (
    <>
      {refused && <RefusedAddress key={refused} address={refused} />}
      <WebView
        testID="bank-page"
        source={{ uri: url }}
        // An address outside this list would be handed to another app, so all come to `admit`.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={admit}
        onError={() => setTrouble('failed')}
        // The phone may free the page's memory while the user reads the bank's SMS.
        onContentProcessDidTerminate={() => setTrouble('killed')}
        onRenderProcessGone={() => setTrouble('killed')}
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
    </>
  );
}

/** Any frame can ask for another app, so only the user's own tap opens one. */
function RefusedAddress({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  const [didNotOpen, setDidNotOpen] = useState(false);
  const open = {
    label: t('payments.bankPage.openApp'),
    onPress: () => void openURL(address).catch(() => setDidNotOpen(true)),
  };
  return (
    <View className="p-2">
      {isAppLink(address) ? (
        <Notice tone="info" action={didNotOpen ? undefined : open}>
          {t(didNotOpen ? 'payments.bankPage.appNotOpened' : 'payments.bankPage.wantsApp')}
        </Notice>
      ) : (
        <Notice tone="warning">{t('payments.bankPage.partBlocked')}</Notice>
      )}
    </View>
  );
}
