import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { PatientScreen } from '@/components/frame/PatientScreen';
import { TabBar, TABS } from '@/components/frame/TabBar';

const OPEN_TO_UNIDENTIFIED = ['profile', 'identification'];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} unread={0} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        OPEN_TO_UNIDENTIFIED.includes(route.name) ? (
          children
        ) : (
          <PatientScreen>{children}</PatientScreen>
        )
      }
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
