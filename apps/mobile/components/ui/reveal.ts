import { createContext, use, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { GUTTER } from './theme';

type Reveal = (view: View) => void;

/** Scrolls the screen just far enough to show a view. Null where the screen does not scroll it. */
export const RevealContext = createContext<Reveal | null>(null);

/** For a scroll view, which takes the handlers, and whose one child takes `content` as its ref. */
export function useRevealer(scroller: RefObject<ScrollView | null>): {
  reveal: Reveal;
  content: RefObject<View | null>;
  handlers: ScrollViewProps;
} {
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  function reveal(view: View): void {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const lowest = top + height + GUTTER - shown.current.height;
      const y = Math.min(top - GUTTER, Math.max(shown.current.top, lowest));
      if (y !== shown.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  const handlers: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => void (shown.current.height = nativeEvent.layout.height),
  };
  return { reveal, content, handlers };
}

/** Props for a view that must be seen when it appears, though large text or the keyboard hides its place. */
export function useRevealed(wanted: boolean): { ref: RefObject<View | null>; onLayout(): void } {
  const reveal = use(RevealContext);
  const ref = useRef<View>(null);
  const isDone = useRef(false);
  function onLayout(): void {
    if (!wanted || isDone.current || !ref.current) return;
    isDone.current = true;
    reveal?.(ref.current);
  }
  return { ref, onLayout };
}
