import { MAX_COMPLAINT_TERMS, type ComplaintTerm } from '@portal/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Option, Text } from '@/components/ui';
import { useSuggestedTermsQuery } from '@/store/complaints';

interface Props {
  text: string;
  picked: ComplaintTerm[];
  onChange: (picked: ComplaintTerm[]) => void;
}

/** Suggestions are an extra: when they cannot be fetched, the chat goes on without them. */
export function TermChoices({ text, picked, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const suggested = useSuggestedTermsQuery({ body: { text } }).currentData?.terms ?? [];
  const terms = [...new Map([...suggested, ...picked].map((term) => [term.code, term])).values()];
  if (terms.length === 0) return null;

  return (
    <View className="gap-2 pl-10">
      <Text variant="caption">{t('complaint.pickTerms')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {terms.map((term) => {
          const others = picked.filter(({ code }) => code !== term.code);
          const selected = others.length < picked.length;
          return (
            <Option
              key={term.code}
              className="min-w-32 max-w-full"
              role="checkbox"
              label={term.name}
              selected={selected}
              disabled={!selected && picked.length >= MAX_COMPLAINT_TERMS}
              onPress={() => onChange(selected ? others : [...picked, term])}
            />
          );
        })}
      </View>
    </View>
  );
}
