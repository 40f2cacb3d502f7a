import { lazy, Suspense, type ReactNode } from 'react';
import { Skeleton } from '@/ui/skeleton';

// On the web, the parser is about 45 KB compressed, and few screens need it.
const Markdown = lazy(async () => ({ default: (await import('./markdown')).Markdown }));

export function LazyMarkdown({ text }: { text: string }): ReactNode {
  return (
    <Suspense fallback={<Skeleton />}>
      <Markdown text={text} />
    </Suspense>
  );
}
