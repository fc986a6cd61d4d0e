import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { failureOf, isUnanswered } from '@/lib/failure';
import { useAnnounce } from './announce';
import { TextLink } from './Button';
import { useFontScale } from './font-scale';
import { Icon, type IconName } from './Icon';
import { useRevealed } from './reveal';
import { Text } from './Text';
import { colors, type ColorName, type Tone } from './theme';
import { panelColors, tintColor } from './tones';

interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface LineProps {
  icon: IconName;
  color?: ColorName;
  title?: string;
  action?: Action;
  className?: string;
  children?: ReactNode;
}

export function DetailLine({
  icon,
  color = 'body',
  title,
  action,
  className = '',
  children,
}: LineProps): ReactElement {
  const lineHeight = 20 * useFontScale();
  return (
    <View className={`flex-row gap-2 ${className}`}>
      <View className="justify-center" style={{ height: lineHeight }}>
        <Icon inline name={icon} size={16} color={color} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        {children ? <Text color={color}>{children}</Text> : null}
        {action && (
          <TextLink {...action} color={color} underline className="-mb-2.5 -mt-1.5 self-start" />
        )}
      </View>
    </View>
  );
}

interface PanelProps extends Partial<
  Pick<LineProps, 'icon' | 'action' | 'className' | 'children'>
> {
  tone?: Tone;
}

/** With an icon it holds text; without one, any views. */
export function Panel({
  tone = 'neutral',
  icon,
  action,
  className = '',
  children,
}: PanelProps): ReactElement {
  return (
    <View className={`gap-2 rounded-panel border p-3 ${className}`} style={panelColors(tone)}>
      {icon ? (
        <DetailLine icon={icon} color={`${tone}-text`} action={action}>
          {children}
        </DetailLine>
      ) : (
        children
      )}
    </View>
  );
}

const NOTICE_ICONS = {
  danger: 'alert-circle',
  warning: 'alert-triangle',
  good: 'check-circle',
  info: 'info',
} as const;

interface NoticeProps extends Omit<PanelProps, 'tone'> {
  tone?: keyof typeof NOTICE_ICONS;
  title?: string;
  /** An error scrolls into view when it appears. A red notice is one by default. */
  isError?: boolean;
}

/** News that stays until it is resolved, and that a screen reader says when it appears. */
export function Notice({
  tone = 'danger',
  icon = NOTICE_ICONS[tone],
  isError = tone === 'danger',
  className = '',
  ...line
}: NoticeProps): ReactElement {
  const words = [line.title, ...Children.toArray(line.children)].filter(
    (part) => typeof part === 'string',
  );
  // In a browser the role does the announcing.
  useAnnounce(Platform.OS !== 'web' && words.join(' '));
  const revealed = useRevealed(isError);
  return (
    <View
      {...revealed}
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      className={`rounded-lg border-l-4 p-3 ${className}`}
      style={[tintColor(tone), { borderColor: colors[`${tone}-text`] }]}
    >
      <DetailLine {...line} icon={icon} color={`${tone}-text`} />
    </View>
  );
}

interface ErrorNoticeProps {
  error: unknown;
  onRetry?: () => void;
  className?: string;
}

export function ErrorNotice({ error, onRetry, className }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const failure = failureOf(error);
  if (!failure) return null;
  const isConnection = isUnanswered(failure.code);
  return (
    <Notice
      isError
      tone={isConnection ? 'warning' : 'danger'}
      icon={isConnection ? 'wifi-off' : undefined}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      className={className}
    >
      {failure.message}
    </Notice>
  );
}
