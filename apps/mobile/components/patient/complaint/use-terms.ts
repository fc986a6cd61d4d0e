import type { Complaint, ComplaintTerm } from '@portal/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useSuggestedTermsQuery } from '@/store/complaints';

export interface Terms {
  offered: ComplaintTerm[];
  picked: ComplaintTerm[];
  pick: (terms: ComplaintTerm[]) => void;
  /** The picks differ from the saved complaint's. */
  isChanged: boolean;
}

/**
 * The terms for a complaint's text. Once the text is rewritten, a pick stays only if the new text
 * suggests it too. Suggestions are an extra: when they cannot be fetched, the chat goes on.
 */
export function useTerms(text: string | undefined, saved: Complaint | null): Terms {
  const [picks, setPicks] = useState<Pick<Complaint, 'terms'> & { text?: string }>(
    saved ?? { terms: [] },
  );
  const suggested =
    useSuggestedTermsQuery(text ? { body: { text } } : skipToken).currentData?.terms ?? [];
  const picked =
    picks.text === text
      ? picks.terms
      : suggested.filter(({ code }) => picks.terms.some((term) => term.code === code));
  return {
    offered: [...new Map([...suggested, ...picked].map((term) => [term.code, term])).values()],
    picked,
    pick: (terms) => setPicks({ text, terms }),
    isChanged: saved !== null && picks !== saved,
  };
}
