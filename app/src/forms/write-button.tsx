import type { ReactNode } from 'react';
import { OFFLINE_MESSAGE, useIsOnline } from '@/platform/connectivity';
import { Button, type ButtonProps } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The button of every write. Offline, it is disabled and says why. */
export function WriteButton(props: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Column gap="xs" style={{ maxWidth: '100%' }}>
      <Button {...props} isDisabled={props.isDisabled || !isOnline} />
      {!isOnline && (
        <Text variant="small" tone="caution" isCentered>
          {OFFLINE_MESSAGE}
        </Text>
      )}
    </Column>
  );
}
