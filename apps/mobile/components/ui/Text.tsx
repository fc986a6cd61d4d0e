import type { ParseKeys } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '@/lib/i18n';
import { useFont, type Weight } from './fonts';
import { colors, type ColorName } from './theme';

interface Look {
  size: number;
  weight: Weight;
  color: ColorName;
  heading?: 1 | 2;
}

const VARIANTS = {
  display: { size: 34, weight: 'bold', color: 'heading' },
  hero: { size: 26, weight: 'bold', color: 'heading', heading: 1 },
  title: { size: 21, weight: 'bold', color: 'heading', heading: 2 },
  section: { size: 18, weight: 'bold', color: 'heading', heading: 2 },
  subtitle: { size: 16, weight: 'bold', color: 'heading' },
  lead: { size: 16, weight: 'regular', color: 'body' },
  body: { size: 15, weight: 'regular', color: 'body' },
  caption: { size: 13, weight: 'regular', color: 'muted' },
  small: { size: 12, weight: 'regular', color: 'muted' },
  label: { size: 12, weight: 'semibold', color: 'faint' },
} satisfies Record<string, Look>;

const LINE_HEIGHT = 1.35;
/** Headings are large already; at twice their size one word would fill a small screen. */
const MAX_HEADING_SCALE = 1.5;

/** Armenian nouns can be wider than a card. A soft hyphen lets one break before its last syllables. */
function withBreakPoints(text: string): string {
  return text.replace(/(\p{L}{8})(\p{L}ությ)/gu, '$1\u00ad$2');
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: ColorName;
  heading?: 1 | 2 | 3 | false;
}

export function Text({
  variant = 'body',
  weight,
  color,
  heading,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const look: Look = VARIANTS[variant];
  const font = useFont(weight ?? look.weight);
  const isArmenian = useLanguage() === 'hy';
  const isCapitals = !isArmenian && variant === 'label';
  const level = heading ?? look.heading;
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={look.size > 20 ? MAX_HEADING_SCALE : undefined}
      android_hyphenationFrequency={isArmenian ? 'normal' : undefined}
      {...props}
      style={[
        font,
        {
          fontSize: look.size,
          lineHeight: Math.round(look.size * LINE_HEIGHT),
          color: colors[color ?? look.color],
        },
        { flexShrink: 1, maxWidth: '100%' },
        isCapitals && { textTransform: 'uppercase', letterSpacing: 0.5 },
        style,
      ]}
    >
      {isArmenian && typeof children === 'string' ? withBreakPoints(children) : children}
    </NativeText>
  );
}

export function GroupLabel({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <Text variant="label" heading={2} className={className}>
      {children}
    </Text>
  );
}

function Strong({ children }: { children: string }): ReactElement {
  return <NativeText style={useFont('bold')}>{children}</NativeText>;
}

/** Stands in for `<` inside values, so that a name or a complaint can never read as a tag. */
const MASK = '\ue000';

/** Words a text whose translation marks emphasis with `<b>`. */
export function useRich(): (key: ParseKeys, values?: Record<string, unknown>) => ReactNode {
  const { t } = useTranslation();
  const interpolation = {
    escapeValue: true,
    escape: (value: string) => String(value).replaceAll('<', MASK),
  };
  return (key, values) =>
    String(t(key, { ...values, interpolation }))
      .split(/<\/?b>/)
      .map((part) => part.replaceAll(MASK, '<'))
      .map((part, position) =>
        position % 2 === 1 ? <Strong key={position}>{part}</Strong> : part,
      );
}
