import { useSyncExternalStore } from 'react';

const NORMAL_SIZE = 16;

let scale = 1;
const listeners = new Set<() => void>();

// React Native for Web ignores the browser's font size setting, which `medium` stands for.
const ruler = document.createElement('div');
ruler.style.cssText = 'position: fixed; visibility: hidden; font-size: medium; width: 1em';
document.body.append(ruler);
new ResizeObserver(() => {
  scale = ruler.offsetWidth / NORMAL_SIZE;
  listeners.forEach((listener) => listener());
}).observe(ruler);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}

export function useFontZoom(maxScale?: number | null): number {
  return Math.min(useFontScale(), maxScale ?? Infinity);
}
