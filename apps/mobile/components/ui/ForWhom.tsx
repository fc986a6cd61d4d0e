import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** The name of the person for whom the user is acting; null when it is the user. */
export const DependantName = createContext<string | null>(null);

/** The line under the title of a screen or sheet that is about somebody else. */
export function ForWhom(): ReactElement | null {
  const { t } = useTranslation();
  const name = use(DependantName);
  if (!name) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="user" size={14} color="violet-text" />
      <Text variant="caption" weight="semibold" color="violet-text" maxFontSizeMultiplier={1.4}>
        {t('frame.forPerson', { name })}
      </Text>
    </View>
  );
}
