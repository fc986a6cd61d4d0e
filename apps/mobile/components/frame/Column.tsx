import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const THREE_PANES_WIDTH = 1024;
const DESK_PATHS = /^\/doctor(\/visits\/[^/]+)?$/;

/** Whether the window has room for the doctor's day, call and record side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= THREE_PANES_WIDTH;
}

/** Keeps the app to a phone's proportions, except at the doctor's desk. */
export function Column({ children }: { children: ReactNode }): ReactElement {
  const path = usePathname();
  const isDesk = useIsWide() && DESK_PATHS.test(path);
  return (
    <View className="flex-1 bg-line">
      <View
        className={`w-full flex-1 self-center overflow-hidden bg-page ${isDesk ? 'max-w-[1600px]' : 'max-w-column'}`}
      >
        {children}
      </View>
    </View>
  );
}
