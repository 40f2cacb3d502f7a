import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { SearchInput } from '@/ui/text-input';
import { useSearchTerm } from './use-search-term';

interface SearchFieldProps {
  label: string;
  term: string | undefined;
  /** Called with the trimmed text when typing pauses, and with undefined when it is emptied. */
  onChange: (term: string | undefined) => void;
}

/** A search box that holds its own text, so that a keystroke does not render the screen again. */
export function SearchField({ label, term, onChange }: SearchFieldProps): ReactNode {
  const [text, setText] = useState(term ?? '');
  const [previousTerm, setPreviousTerm] = useState(term);
  const typedTerm = useSearchTerm(text);

  if (term !== previousTerm) {
    setPreviousTerm(term);
    // The screen changed the term itself, as "Clear" does.
    if (term !== typedTerm) setText(term ?? '');
  }

  const reportTerm = useEffectEvent((newTerm: string | undefined) => {
    if (newTerm !== term) onChange(newTerm);
  });
  useEffect(() => reportTerm(typedTerm), [typedTerm]);

  return <SearchInput label={label} value={text} onChange={setText} />;
}
