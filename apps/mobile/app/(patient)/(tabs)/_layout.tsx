import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { PatientScreen } from '@/components/frame/PatientScreen';
import { TabBar, TABS } from '@/components/frame/TabBar';
import { useSession } from '@/context/session';
import { useUnreadQuery } from '@/store/notifications';

const OPEN_TO_UNIDENTIFIED = ['profile', 'identification'];

export default function TabsLayout(): ReactElement {
  const skip = useSession().status !== 'patient';
  const unread = useUnreadQuery(undefined, { skip }).currentData?.count ?? 0;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} unread={unread} />}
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
