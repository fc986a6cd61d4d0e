import { useWindowDimensions } from 'react-native';

/** How many times its normal size the user has asked text to be. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** What to multiply a font size by. A phone enlarges text by itself. */
export const useFontZoom: (maxScale?: number | null) => number = () => 1;
