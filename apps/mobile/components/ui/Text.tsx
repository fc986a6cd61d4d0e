import type { ParseKeys } from 'i18next';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '@/lib/i18n';
import { useFontScale, useFontZoom } from './font-scale';
import { useFont, type Weight } from './fonts';
import { hyphenate, SOFT_HYPHEN } from './hyphenate';
import { useNarrowestText } from './room';
import { colors, type ColorName } from './theme';

interface Look {
  size: number;
  weight: Weight;
  color: ColorName;
  heading?: 1 | 2;
  /** Headings are large already; at twice their size one word would fill a small screen. */
  maxScale?: number;
}

const VARIANTS = {
  display: { size: 34, weight: 'bold', color: 'heading', maxScale: 1.2 },
  hero: { size: 26, weight: 'bold', color: 'heading', heading: 1, maxScale: 1.4 },
  title: { size: 21, weight: 'bold', color: 'heading', heading: 2, maxScale: 1.55 },
  section: { size: 18, weight: 'bold', color: 'heading', heading: 2, maxScale: 1.8 },
  subtitle: { size: 16, weight: 'bold', color: 'heading' },
  lead: { size: 16, weight: 'regular', color: 'body' },
  body: { size: 15, weight: 'regular', color: 'body' },
  option: { size: 14, weight: 'semibold', color: 'body' },
  caption: { size: 13, weight: 'regular', color: 'muted' },
  small: { size: 12, weight: 'regular', color: 'muted' },
  label: { size: 12, weight: 'semibold', color: 'faint' },
} satisfies Record<string, Look>;

const LINE_HEIGHT = 1.35;
/** An Armenian or Cyrillic letter's width, as a share of the font size. */
const LETTER_WIDTH = 0.6;

function withBreaks(part: ReactNode, maxLetters: number): ReactNode {
  if (isValidElement<{ children: string }>(part) && part.type === Strong)
    return <Strong>{hyphenate(part.props.children, maxLetters)}</Strong>;
  return typeof part === 'string' ? hyphenate(part, maxLetters) : part;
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
  const isCapitals = useLanguage() !== 'hy' && variant === 'label';
  const level = heading ?? look.heading;
  const maxScale =
    props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? look.maxScale);
  const size = look.size * useFontZoom(maxScale);
  const shownSize = look.size * Math.min(useFontScale(), maxScale ?? Infinity);
  const maxLetters = useNarrowestText(Boolean(level)) / (shownSize * LETTER_WIDTH);
  const parts = Children.map(children, (child) => withBreaks(child, maxLetters));
  const hasBreaks = parts?.some((part) => typeof part === 'string' && part.includes(SOFT_HYPHEN));
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={maxScale}
      // Android otherwise ignores soft hyphens.
      android_hyphenationFrequency={hasBreaks ? 'normal' : undefined}
      {...props}
      style={[
        font,
        {
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT),
          color: colors[color ?? look.color],
        },
        { flexShrink: 1, maxWidth: '100%' },
        isCapitals && { textTransform: 'uppercase', letterSpacing: 0.5 },
        style,
      ]}
    >
      {parts}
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
