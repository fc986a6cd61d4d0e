import { NotoSansArmenian_400Regular } from '@expo-google-fonts/noto-sans-armenian/400Regular';
import { NotoSansArmenian_600SemiBold } from '@expo-google-fonts/noto-sans-armenian/600SemiBold';
import { NotoSansArmenian_700Bold } from '@expo-google-fonts/noto-sans-armenian/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { Platform, type TextStyle } from 'react-native';
import { useLanguage } from '@/lib/i18n';

export const fonts = {
  ...Feather.font,
  NotoSansArmenian_400Regular,
  NotoSansArmenian_600SemiBold,
  NotoSansArmenian_700Bold,
};

const WEIGHTS = {
  regular: { system: '400', armenian: 'NotoSansArmenian_400Regular' },
  semibold: { system: '600', armenian: 'NotoSansArmenian_600SemiBold' },
  bold: { system: '700', armenian: 'NotoSansArmenian_700Bold' },
} as const;

export type Weight = keyof typeof WEIGHTS;

/** The Armenian face has no Cyrillic. Phones fall back by themselves; a browser must be told. */
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** Each Armenian weight is a family of its own, which a `fontWeight` would embolden twice. */
export function useFont(weight: Weight): TextStyle {
  const { system, armenian } = WEIGHTS[weight];
  return useLanguage() === 'hy' ? { fontFamily: armenian + FALLBACK } : { fontWeight: system };
}
