import type { Language } from '../model';
import { en } from './en';
import { hy } from './hy';
import { ru } from './ru';

export type TextLoaders = Partial<Record<Language, () => Promise<object>>>;

/** The web app has only `texts.en`: see index.web.ts. */
export const texts = { en, hy, ru };

/** The languages that are not in `texts`. */
export const textLoaders: TextLoaders = {};
