import '@/global.css';
// Routes are run only when opened, and the web app must know of its later screens before that.
import '@/components/frame/later-screen';
import type { Store } from '@reduxjs/toolkit';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { AreaGuard } from '@/components/frame/AreaGuard';
import { Column } from '@/components/frame/Column';
import { DropGrownChildren } from '@/components/frame/DropGrownChildren';
import { KeepFresh } from '@/components/frame/KeepFresh';
import { stackOptions } from '@/components/frame/navigation';
import { OfflineBanner } from '@/components/frame/OfflineBanner';
import { SaveLanguage } from '@/components/frame/SaveLanguage';
import { fonts, TapShield } from '@/components/ui';
import { DropRemindersAtSignOut } from '@/components/patient/inbox/PushBridge';
import { ProfileProvider } from '@/context/profile';
import { SessionProvider } from '@/context/session';
import { applyLanguage, loadPreferences } from '@/lib/preferences';
import { loadSecrets } from '@/lib/secrets';
import { openStore } from '@/store';

export { Crashed as ErrorBoundary } from '@/components/frame/Crashed';

export default function RootLayout(): ReactElement | null {
  const [store, setStore] = useState<Store>();
  const [failure, setFailure] = useState<unknown>();
  const [{ languageCode }] = useLocales();
  // Not before the stored choice has been read, or a browser would fetch two languages.
  useEffect(() => void (store && applyLanguage()), [store, languageCode]);
  // The store opens only once its cache can be read, or it would save an empty one over it.
  useEffect(() => {
    Promise.all([loadPreferences(), loadSecrets()]).then(() => setStore(openStore()), setFailure);
  }, []);
  const [hasFonts, fontError] = useFonts(fonts);
  if (failure) throw failure;
  if (!store || !(hasFonts || fontError)) return null;

  return (
    <Provider store={store}>
      <SessionProvider>
        <ProfileProvider>
          <KeepFresh />
          <DropGrownChildren />
          <DropRemindersAtSignOut />
          <SaveLanguage />
          <StatusBar style="dark" />
          <View className="flex-1">
            <Column>
              <OfflineBanner>
                <Stack
                  screenOptions={{ ...stackOptions, animation: 'none' }}
                  screenLayout={({ route, children }) => (
                    <AreaGuard area={route.name}>{children}</AreaGuard>
                  )}
                />
              </OfflineBanner>
            </Column>
            <TapShield />
          </View>
        </ProfileProvider>
      </SessionProvider>
    </Provider>
  );
}
