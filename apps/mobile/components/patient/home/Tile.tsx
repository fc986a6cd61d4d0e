import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Pressable, Text, type IconName } from '@/components/ui';

interface TileProps {
  icon: IconName;
  title: string;
  caption: string;
  href: Href;
  className: string;
}

/** Below this width, «Консультация» at full size is wider than its tile. */
const NARROW_PHONE = 360;

export function Tile({ icon, title, caption, href, className }: TileProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(href)}
      className={`min-h-36 grow gap-11 overflow-hidden rounded-card py-4 active:opacity-80 ${isNarrow ? 'px-2.5' : 'px-3'} ${className}`}
    >
      <View className="absolute -right-6 -top-6 h-24 w-24 rounded-full bg-white/10" />
      <Icon name={icon} size={28} color="white" />
      <View>
        <Text variant={isNarrow ? 'body' : 'subtitle'} weight="bold" color="white">
          {title}
        </Text>
        <Text variant="caption" color="white">
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}
