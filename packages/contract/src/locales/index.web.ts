import type { TextLoaders } from '.';
import { en } from './en';

/** English stands in for a language that could not be fetched. */
export const texts = { en };

export const textLoaders: TextLoaders = {
  hy: async () => (await import('./hy')).hy,
  ru: async () => (await import('./ru')).ru,
};
