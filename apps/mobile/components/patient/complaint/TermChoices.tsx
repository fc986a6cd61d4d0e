import { MAX_COMPLAINT_TERMS } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Option, Text } from '@/components/ui';
import type { Terms } from './use-terms';

export function TermChoices({ offered, picked, pick }: Terms): ReactElement | null {
  const { t } = useTranslation();
  if (offered.length === 0) return null;

  return (
    <View className="gap-2 pl-10">
      <Text variant="caption">{t('complaint.pickTerms')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {offered.map((term) => {
          const others = picked.filter(({ code }) => code !== term.code);
          const selected = others.length < picked.length;
          return (
            <Option
              key={term.code}
              className="min-w-32"
              role="checkbox"
              label={term.name}
              selected={selected}
              disabled={!selected && picked.length >= MAX_COMPLAINT_TERMS}
              onPress={() => pick(selected ? others : [...picked, term])}
            />
          );
        })}
      </View>
    </View>
  );
}
