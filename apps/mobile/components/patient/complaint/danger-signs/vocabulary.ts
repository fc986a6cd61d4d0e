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

/** 40 °C and over, or 104 °F and over. */
export const VERY_HIGH_FEVER: Wordings = '40|41|42|104|105|106';
