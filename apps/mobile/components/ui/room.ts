import { useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { COLUMN_WIDTH } from './theme';

function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}

/** In points of normal-sized text. */
const CRAMPED_WIDTH = 260;

/** Whether the text is so large for the screen that words need the room of discs and avatars. */
export function useIsCramped(): boolean {
  return useColumnWidth() / useFontScale() < CRAMPED_WIDTH;
}

/** The width that text can count on: a tile’s, a card’s once its disc is gone, more for a heading. */
export function useNarrowestText(isHeading: boolean): number {
  const share = useIsCramped() ? 0.52 : 0.4;
  return useColumnWidth() * (isHeading ? 0.6 : share);
}

const SMALLEST_WIDTH = 320;

/** How far the labels of a row of icons can grow and stay apart. They just fit the smallest phone. */
export function useLabelScale(): number {
  return Math.max(1, useColumnWidth() / SMALLEST_WIDTH);
}
