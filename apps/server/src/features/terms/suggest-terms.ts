import { createPhraseMatcher } from './phrase-matcher';
import { complaintTerms } from './terms';

const MAX_SUGGESTIONS = 6;

export const matchComplaints = createPhraseMatcher(complaintTerms);

/** The codes of the terms that have a phrase whose words all occur in the text, best first. */
export function suggestTerms(text: string): string[] {
  const codes = matchComplaints(text, { typos: true }).map(({ code }) => code);
  return [...new Set(codes)].slice(0, MAX_SUGGESTIONS);
}
