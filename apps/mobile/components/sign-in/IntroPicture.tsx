import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { shadows } from '@/components/ui/theme';

const FLOATING = [
  { name: 'video', color: 'primary', place: '-right-3 top-3' },
  { name: 'shield', color: 'violet-text', place: '-left-3 bottom-5' },
] as const;

export function IntroPicture(): ReactElement {
  return (
    <View className="h-44 w-44 items-center justify-center rounded-full bg-good-tint">
      <Icon name="heart" size={80} color="success" />
      {FLOATING.map(({ name, color, place }) => (
        <View
          key={name}
          className={`absolute h-14 w-14 items-center justify-center rounded-full bg-card ${place}`}
          style={{ boxShadow: shadows.card }}
        >
          <Icon name={name} size={24} color={color} />
        </View>
      ))}
    </View>
  );
}
