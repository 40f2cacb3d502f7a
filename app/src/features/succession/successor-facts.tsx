import type { Successor } from '@philanthropy/core/succession/endpoints';
import type { ReactNode } from 'react';
import { formatLocalTimestamp } from '@/platform/locale';
import { Fact } from '@/ui/fact';

export function SuccessorFacts({ successor }: { successor: Successor }): ReactNode {
  return (
    <>
      <Fact label="Successor">{successor.name}</Fact>
      <Fact label="E-mail">{successor.email}</Fact>
      <Fact label="Last confirmed">{formatLocalTimestamp(successor.named_at)}</Fact>
      <Fact label="Wishes">{successor.wishes}</Fact>
    </>
  );
}
