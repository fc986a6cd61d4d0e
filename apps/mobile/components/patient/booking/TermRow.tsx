import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Beside, Icon, Text, TextLink, type IconName } from '@/components/ui';

interface TermRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** For a term that the patient may not expect. */
  warns?: boolean;
  onChange?: () => void;
}

/** One line of the Confirm sheet's list. */
export function TermRow({ icon, title, detail, warns, onChange }: TermRowProps): ReactElement {
  const { t } = useTranslation();
  const label = t('booking.confirm.change');
  const change = onChange && (
    <TextLink
      label={label}
      accessibilityLabel={t('consent.actions.named', { action: label, name: title })}
      onPress={onChange}
    />
  );
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-b border-neutral-line py-2">
      <Icon inline name={icon} size={18} color={warns ? 'warning-text' : 'body'} />
      <Beside room={128} trailing={change} className="flex-1">
        <Text weight="semibold" color={warns ? 'warning-text' : 'heading'}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Beside>
    </View>
  );
}
