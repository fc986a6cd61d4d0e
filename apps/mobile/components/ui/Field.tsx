import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnounce } from './announce';
import { IconButton } from './Button';
import { useFontZoom } from './font-scale';
import { useFont } from './fonts';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors } from './theme';

export interface FieldProps extends TextInputProps {
  label: string;
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  icon,
  prefix,
  trailing,
  className = '',
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const font = useFont('regular');
  const fontSize = 16 * useFontZoom();
  const note = error || hint;
  const outline = focused ? 'border-2 border-primary' : 'border border-faint p-px';
  useAnnounce(Platform.OS !== 'web' && error);

  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text aria-hidden weight="semibold" color="heading">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center rounded-panel bg-card ${error ? 'border-2 border-danger' : outline}`}
      >
        {icon && <Icon name={icon} size={18} color="faint" className="pl-3" />}
        {prefix ? (
          <Text variant="lead" weight="semibold" className="shrink-0 pl-3">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.faint}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className="min-h-11 min-w-0 flex-1 px-3 py-2.5 web:outline-none"
          style={[font, { fontSize, color: colors.heading }, input.style]}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          id={noteId}
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'danger-text' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** The server refuses a longer search. */
export const MAX_SEARCH_LENGTH = 100;

export function SearchField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="x"
      color="faint"
      label={t('common.clear')}
      onPress={() => props.onChangeText?.('')}
    />
  );
  return (
    <Field
      hideLabel
      icon="search"
      role="searchbox"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}
