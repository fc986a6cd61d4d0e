import Feather from '@expo/vector-icons/Feather';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PatientScreen } from '@/components/frame/PatientScreen';
import { colors } from '@/components/ui/theme';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'bookings', icon: 'calendar' },
  { name: 'records', icon: 'file-text' },
  { name: 'notifications', icon: 'bell' },
  { name: 'profile', icon: 'user' },
] as const;

const OPEN_TO_UNIDENTIFIED = ['profile', 'identification'];

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarInactiveTintColor: colors.faint }}
      screenLayout={({ route, children }) =>
        OPEN_TO_UNIDENTIFIED.includes(route.name) ? (
          children
        ) : (
          <PatientScreen>{children}</PatientScreen>
        )
      }
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`frame.tabs.${name}`),
            tabBarIcon: ({ color }) => <Feather aria-hidden name={icon} size={22} color={color} />,
          }}
        />
      ))}
      <Tabs.Screen name="identification" options={{ href: null }} />
    </Tabs>
  );
}
