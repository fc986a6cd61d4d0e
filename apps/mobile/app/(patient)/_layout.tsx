import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FetchAhead } from '@/components/frame/FetchAhead';
import { stackOptions } from '@/components/frame/navigation';
import { PatientScreen } from '@/components/frame/PatientScreen';
import { PushBridge } from '@/components/patient/inbox/PushBridge';
import { useSession } from '@/context/session';

/** A screen opened by a link has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function PatientLayout(): ReactElement {
  const isIdentified = useSession().status === 'patient';
  return (
    <>
      {isIdentified && <FetchAhead />}
      {isIdentified && <PushBridge />}
      <Stack
        screenOptions={stackOptions}
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <PatientScreen>{children}</PatientScreen>
        }
      />
    </>
  );
}
