import { useState } from 'react';
import { useDebounce } from 'use-debounce';

export const SEARCH_DELAY_MS = 200;

/** `text` is the input's value. `searchText` follows it, trimmed, after a pause in typing. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return { text, setText, searchText };
}
