import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, radii } from './theme';

export interface SheetPanelProps {
  backdrop: ReactElement;
  /** The room that is left above the panel at its tallest. */
  topInset: number;
  locked?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export const panelSurface = {
  backgroundColor: colors.card,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};

export function Handle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}
