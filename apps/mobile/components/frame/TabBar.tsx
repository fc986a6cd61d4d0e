import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Pressable, Text, useLabelScale } from '@/components/ui';

export const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'bookings', icon: 'calendar' },
  { name: 'records', icon: 'file-text' },
  { name: 'notifications', icon: 'bell' },
  { name: 'profile', icon: 'user' },
] as const;

type Props = BottomTabBarProps & { unread: number };

/** Tabs are as wide as their words need: five equal ones cut labels short on a small phone. */
export function TabBar({ state, navigation, insets, unread }: Props): ReactElement {
  const { t } = useTranslation();
  const maxScale = useLabelScale();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        const color = selected ? 'primary' : 'faint';
        const label = t(`frame.tabs.${name}`);
        const count = name === 'notifications' ? unread : 0;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? t('frame.unreadTab', { label, unread }) : label}
            onPress={() => navigation.navigate(name)}
            className="min-h-16 min-w-11 shrink grow items-center justify-center gap-1 px-0.5 py-1.5 active:opacity-60"
          >
            <View>
              <Icon name={icon} size={22} color={color} />
              {count > 0 && (
                <View className="absolute -top-2 left-3">
                  <Badge count={count} />
                </View>
              )}
            </View>
            <Text
              variant="small"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxScale}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
