import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Handle, panelSurface, type SheetPanelProps } from './sheet-panel-look';

const isWeb = Platform.OS === 'web';

// The library's own background and handle read as sliders to a screen reader.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, panelSurface, { pointerEvents: 'none' }]} />;
}

/** Slides up to its content's height, and closes when its handle is dragged down. */
export function SlidingPanel(props: SheetPanelProps): ReactElement {
  const { backdrop, topInset, locked, onClose, children } = props;
  return (
    <GestureHandlerRootView>
      {backdrop}
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
        topInset={topInset}
        // Attached, it hides its own overflow, which a browser scrolls to show a focused field.
        detached={isWeb}
        enableOverDrag={!isWeb}
        enablePanDownToClose={!locked}
        enableContentPanningGesture={false}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
