import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, IconDisc, Text, useAnnounce } from '@/components/ui';

export function Question({ text }: { text: string }): ReactElement {
  useAnnounce(text);
  return (
    <View className="flex-row items-end gap-2 pr-8">
      <IconDisc icon="message-circle" tone="good" size="small" />
      <View className="shrink rounded-card rounded-bl border border-line bg-card px-4 py-3">
        <Text variant="lead" color="heading">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function Answer({ text, onChange }: { text: string; onChange: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-end">
      <IconButton
        icon="edit-2"
        color="faint"
        label={t('complaint.change', { answer: text })}
        onPress={onChange}
      />
      <View className="shrink rounded-card rounded-br bg-primary px-4 py-3">
        <Text variant="lead" color="white">
          {text}
        </Text>
      </View>
    </View>
  );
}
