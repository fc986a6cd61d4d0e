import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/components/ui';

export const CODE_LENGTH = 6;

/** A whole code wins over what was typed before it, so the full message can be pasted. */
function codeIn(text: string): string {
  const plain = text.normalize('NFKC');
  return plain.match(/\b\d{6}\b/)?.[0] ?? plain.replace(/\D/g, '').slice(-CODE_LENGTH);
}

interface Props {
  code: string;
  onChange: (code: string) => void;
  invalid: boolean;
}

/** Six boxes under one unseen field, so that paste, autofill and screen readers all just work. */
export function CodeBoxes({ code, onChange, invalid }: Props): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [border, tint] = invalid
    ? ['border-danger', 'bg-danger-tint']
    : ['border-success', 'bg-good-tint'];
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, place) => {
          const isNext = focused && place === Math.min(code.length, CODE_LENGTH - 1);
          return (
            <View
              key={place}
              className={`min-h-16 flex-1 items-center justify-center rounded-panel border-2 ${border} ${isNext ? tint : 'bg-card'}`}
            >
              <Text variant="title">{code[place]}</Text>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={code}
        onChangeText={(text) => onChange(codeIn(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS offers no Paste on a view that is fully transparent.
        style={[StyleSheet.absoluteFill, { color: 'transparent', fontSize: 16, opacity: 0.02 }]}
      />
    </View>
  );
}
