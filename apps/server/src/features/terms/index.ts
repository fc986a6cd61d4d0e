export { createPhraseMatcher, type PhraseMatch } from './phrase-matcher';
export { matchComplaints, suggestTerms } from './suggest-terms';
export { complaintTerms, nameTerms } from './terms';
