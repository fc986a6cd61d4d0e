import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

export function Launch(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      <ActivityIndicator />
    </View>
  );
}
