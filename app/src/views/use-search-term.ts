import { useEffect, useState } from 'react';

// Longer than the gap between a quick typist's keystrokes, so results don't redraw within a word.
const DEBOUNCE_MS = 250;

/** The `q` to send for `text`: trimmed, undefined when empty, and held back while typing continues. */
export function useSearchTerm(text = ''): string | undefined {
  const term = text.trim() || undefined;
  const [settledTerm, setSettledTerm] = useState(term);
  useEffect(() => {
    const timer = setTimeout(() => setSettledTerm(term), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [term]);
  return term && settledTerm;
}
