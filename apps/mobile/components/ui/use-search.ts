import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { MAX_SEARCH_LENGTH } from './Field';

const TYPING_PAUSE_MS = 250;

interface Search {
  /** For a `SearchField`. */
  field: { value: string; onChangeText: (text: string) => void };
  /** What to ask the server for. It follows the field once the typing pauses. */
  q: string;
}

export function useSearch(): Search {
  const [value, onChangeText] = useState('');
  const [q] = useDebounce(value.trim().slice(0, MAX_SEARCH_LENGTH), TYPING_PAUSE_MS);
  return { field: { value, onChangeText }, q };
}
