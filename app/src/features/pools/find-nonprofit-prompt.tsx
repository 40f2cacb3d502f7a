import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

export function FindNonprofitPrompt({ kind }: { kind: 'campaign' | 'pool' }): ReactNode {
  return (
    <Column gap="xs" align="flex-start">
      <Text variant="small" tone="muted">
        {`To give through this ${kind}, recommend a grant and choose it under “More options”.`}
      </Text>
      <Button variant="plain" label="Find a nonprofit" onPress={() => router.push('/discover')} />
    </Column>
  );
}
