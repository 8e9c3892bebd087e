import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 250;

interface SearchText {
  text: string;
  setText(text: string): void;
  /** The trimmed text, once typing pauses. */
  query: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  return { text, setText, query };
}
