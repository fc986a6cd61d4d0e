import type { ReactElement } from 'react';
/* eslint-disable no-restricted-imports -- the one place where these two are wrapped */
import {
  Modal as NativeModal,
  Pressable as NativePressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ModalProps,
  type PressableProps,
} from 'react-native';
import { createSignal, useSignal } from '@/lib/signal';

// A tap often removes its own target: a sheet closes, or the next screen opens. The second tap of
// a double tap would then press whatever took its place. So each tap leaves an invisible shield
// under the finger for a moment, and the rest of the screen stays usable.

/** Longer than a slow double tap, whose gap is up to 500 ms. */
const SHIELD_MS = 700;
/** How far, in points, a second tap may stray from the first. */
const REACH = 32;

interface Point {
  x: number;
  y: number;
}

const lastTap = createSignal<Point | null>(null);
let expiry: ReturnType<typeof setTimeout> | undefined;

/** A press by keyboard or screen reader has no position. */
function pointOf(event: GestureResponderEvent | undefined): Point | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : null;
}

/** A busy phone can deliver the second tap before the shield is drawn. */
function repeatsLastTap({ x, y }: Point): boolean {
  const last = lastTap.get();
  return last !== null && Math.abs(x - last.x) < REACH && Math.abs(y - last.y) < REACH;
}

function raiseShield(point: Point): void {
  lastTap.set(point);
  clearTimeout(expiry);
  expiry = setTimeout(() => lastTap.set(null), SHIELD_MS);
}

/** React Native's `Pressable`, safe against double taps. */
export function Pressable({
  onPress,
  ...props
}: Omit<PressableProps, 'onPress'> & { onPress?: () => void }): ReactElement {
  function press(event: GestureResponderEvent): void {
    const point = pointOf(event);
    if (point && repeatsLastTap(point)) return;
    if (point) raiseShield(point);
    onPress?.();
  }
  return <NativePressable {...props} onPress={press} />;
}

/** Goes last in each window: the app's root, and every modal. */
export function TapShield(): ReactElement | null {
  const point = useSignal(lastTap);
  if (!point) return null;
  return (
    <View aria-hidden style={styles.window}>
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.shield, { left: point.x - REACH, top: point.y - REACH }]}
      />
    </View>
  );
}

/**
 * React Native's `Modal`. It covers the whole window and never slides in, so that a tap's position
 * means the same in it.
 */
export function Modal({
  children,
  ...props
}: ModalProps & { animationType?: 'fade' }): ReactElement {
  return (
    <NativeModal statusBarTranslucent navigationBarTranslucent {...props}>
      {children}
      <TapShield />
    </NativeModal>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
