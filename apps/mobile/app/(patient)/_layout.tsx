import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FetchAhead } from '@/components/frame/FetchAhead';
import { stackOptions } from '@/components/frame/navigation';
import { PatientScreen } from '@/components/frame/PatientScreen';
import { PersonScreen } from '@/components/frame/PersonScreen';
import { PushBridge } from '@/components/patient/inbox/PushBridge';
import { useSession } from '@/context/session';

/** A screen opened by a link has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

/** The other screens are about the account, or mix several people. */
const ABOUT_ONE_PERSON = /^(consents|physician|providers|visits|invoices\/\[id\])/;

function framed(routeName: string, screen: ReactElement): ReactElement {
  if (routeName === '(tabs)') return screen;
  return (
    <PatientScreen>
      {ABOUT_ONE_PERSON.test(routeName) ? <PersonScreen>{screen}</PersonScreen> : screen}
    </PatientScreen>
  );
}

export default function PatientLayout(): ReactElement {
  const isIdentified = useSession().status === 'patient';
  return (
    <>
      {isIdentified && <FetchAhead />}
      {isIdentified && <PushBridge />}
      <Stack
        screenOptions={stackOptions}
        screenLayout={({ route, children }) => framed(route.name, children)}
      />
    </>
  );
}
