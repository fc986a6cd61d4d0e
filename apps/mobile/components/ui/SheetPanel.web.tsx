import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { laterPart } from '@/lib/later';
import { Handle, panelSurface, type SheetPanelProps } from './sheet-panel-look';

/** Its animation and gesture libraries are a fifth of the web app. */
const sliding = laterPart(() => import('./SlidingPanel'));

function StillPanel({ backdrop, topInset, children }: SheetPanelProps): ReactElement {
  return (
    <View className="flex-1 justify-end" style={{ paddingTop: topInset }}>
      {backdrop}
      <View className="shrink" style={panelSurface}>
        <Handle />
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      </View>
    </View>
  );
}

/** A sheet never waits for the sliding panel. It keeps the one it opened with, and so its input. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const [Panel] = useState(() => sliding.state.get().value?.SlidingPanel ?? StillPanel);
  return <Panel {...props} />;
}
