import '@/global.css';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AreaGuard } from '@/components/frame/AreaGuard';
import { KeepFresh } from '@/components/frame/KeepFresh';
import { stackOptions } from '@/components/frame/navigation';
import { OfflineBanner } from '@/components/frame/OfflineBanner';
import { SaveLanguage } from '@/components/frame/SaveLanguage';
import { fonts, TapShield } from '@/components/ui';
import { DropRemindersAtSignOut } from '@/components/patient/inbox/PushBridge';
import { ProfileProvider } from '@/context/profile';
import { SessionProvider } from '@/context/session';
import { applyLanguage, loadPreferences } from '@/lib/preferences';
import { openStore } from '@/store';

export default function RootLayout(): ReactElement | null {
  const [store] = useState(openStore);
  const [hasPreferences, setHasPreferences] = useState(false);
  const [{ languageCode }] = useLocales();
  useEffect(() => void applyLanguage(), [languageCode]);
  useEffect(() => void loadPreferences().then(() => setHasPreferences(true)), []);
  const [hasFonts, fontError] = useFonts(fonts);
  if (!hasPreferences || !(hasFonts || fontError)) return null;

  return (
    <Provider store={store}>
      <SessionProvider>
        <ProfileProvider>
          <KeepFresh />
          <DropRemindersAtSignOut />
          <SaveLanguage />
          <StatusBar style="dark" />
          <GestureHandlerRootView>
            <View className="flex-1 bg-line">
              <View className="w-full max-w-[480px] flex-1 self-center overflow-hidden bg-page">
                <OfflineBanner />
                {/* Measured below the banner, which takes the status bar's inset when it shows. */}
                <SafeAreaProvider>
                  <Stack
                    screenOptions={{ ...stackOptions, animation: 'none' }}
                    screenLayout={({ route, children }) => (
                      <AreaGuard area={route.name}>{children}</AreaGuard>
                    )}
                  />
                </SafeAreaProvider>
              </View>
            </View>
            <TapShield />
          </GestureHandlerRootView>
        </ProfileProvider>
      </SessionProvider>
    </Provider>
  );
}
