import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { stackOptions } from './navigation';

export function PlainStack(): ReactElement {
  return <Stack screenOptions={stackOptions} />;
}
