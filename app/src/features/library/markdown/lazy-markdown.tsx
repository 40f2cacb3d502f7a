import { lazy, Suspense, type ReactNode } from 'react';
import { Skeleton } from '@/ui/skeleton';

// Two routes show Markdown, so a static import would put the parser in the first web bundle.
const Markdown = lazy(async () => ({ default: (await import('./markdown')).Markdown }));

export function LazyMarkdown({ text }: { text: string }): ReactNode {
  return (
    <Suspense fallback={<Skeleton />}>
      <Markdown text={text} />
    </Suspense>
  );
}
