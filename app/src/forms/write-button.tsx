import type { ReactNode } from 'react';
import { OFFLINE_MESSAGE, useIsOnline } from '@/platform/connectivity';
import { Button, type ButtonProps } from '@/ui/button';
import { useShouldButtonGrow } from '@/ui/button-row';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The button of every write. Offline, it is disabled. A pane's main button also says why. */
export function WriteButton(props: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const shouldGrow = useShouldButtonGrow();
  return (
    <Column gap="xs" style={{ maxWidth: '100%', flexGrow: shouldGrow ? 1 : 0 }}>
      <Button {...props} isDisabled={props.isDisabled || !isOnline} />
      {!isOnline && props.variant === 'filled' && (
        <Text variant="small" tone="caution" isCentered>
          {OFFLINE_MESSAGE}
        </Text>
      )}
    </Column>
  );
}
