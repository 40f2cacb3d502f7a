import type { ReactNode } from 'react';
import { Column, Divider, Row } from './layout';
import { Text } from './text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="md" role="group" aria-label={title}>
      <Column gap={action ? 'none' : 'sm'}>
        <Row justify="space-between">
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {action}
        </Row>
        <Divider />
      </Column>
      {children}
    </Column>
  );
}
