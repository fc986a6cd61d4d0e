/**
 * Wordings, separated by `|`. Each matches from the start of a word, with any ending. `$` allows
 * no ending, and `*` allows one in the middle of a phrase. Apostrophes are left out.
 */
type Wordings = string;

export interface Vocabulary {
  /** A sign is one wording, or a pair that must stand near each other, in either order. */
  signs: (Wordings | [Wordings, Wordings])[];
  /** Everyday phrases that contain a sign's words. They are skipped. */
  harmless: Wordings;
}
