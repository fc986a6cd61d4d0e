import type { ViewStyle } from 'react-native';
import { colors, type Tone } from './theme';

export function panelColors(tone: Tone): ViewStyle {
  return { backgroundColor: colors[`${tone}-panel`], borderColor: colors[`${tone}-line`] };
}

export function tintColor(tone: Tone): ViewStyle {
  return { backgroundColor: colors[`${tone}-tint`] };
}
