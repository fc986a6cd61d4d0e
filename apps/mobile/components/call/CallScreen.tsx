import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallStage } from './CallStage';

/** The call as a phone's whole screen. */
export function CallScreen(props: ComponentProps<typeof CallStage>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      aria-label={props.title ?? props.name}
      className="flex-1 bg-stage"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <StatusBar style="light" />
      <CallStage {...props} />
    </View>
  );
}
