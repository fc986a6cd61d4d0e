/** Every colour of the app. Tailwind reads this file too, so `bg-page` and `colors.page` agree. */
export const colors = {
  primary: '#2563EB',
  success: '#047857',
  danger: '#DC2626',

  heading: '#111827',
  body: '#374151',
  muted: '#4B5563',
  faint: '#6B7280',
  white: '#FFFFFF',

  page: '#F9FAFB',
  card: '#FFFFFF',
  line: '#E5E7EB',
  outline: '#D1D5DB',
  price: '#1E3A8A',

  stage: '#0F172A',
  'stage-control': '#1E293B',
  'stage-text': '#94A3B8',

  'info-panel': '#EFF6FF',
  'info-line': '#BFDBFE',
  'info-tint': '#DBEAFE',
  'info-text': '#1D4ED8',

  'good-panel': '#ECFDF3',
  'good-line': '#BBF7D0',
  'good-tint': '#D1FAE5',
  'good-text': '#065F46',

  'warning-panel': '#FFFBEB',
  'warning-line': '#FDE68A',
  'warning-tint': '#FEF3C7',
  'warning-text': '#92400E',

  'danger-panel': '#FEF2F2',
  'danger-line': '#FECACA',
  'danger-tint': '#FEE2E2',
  'danger-text': '#B91C1C',

  'neutral-panel': '#F3F4F6',
  'neutral-line': '#F3F4F6',
  'neutral-tint': '#F3F4F6',
  'neutral-text': '#374151',

  'violet-panel': '#FAF5FF',
  'violet-line': '#E9D5FF',
  'violet-tint': '#F3E8FF',
  'violet-text': '#6B21A8',
} as const;

export type ColorName = keyof typeof colors;

/** A hue with four shades: `panel` and `line` for boxes, `tint` for chips and discs, and `text`. */
export type Tone = 'info' | 'good' | 'warning' | 'danger' | 'neutral' | 'violet';

export const radii = { card: 16, panel: 12, sheet: 24 } as const;

export const GUTTER = 16;
/** On a tablet or in a browser, content keeps a phone's proportions. */
export const COLUMN_WIDTH = 480;

export const shadows = {
  card: '0 2px 8px rgba(17, 24, 39, 0.05)',
  glow: '0 4px 8px rgba(4, 120, 87, 0.3)',
} as const;
