import { createContext, use, type ReactNode } from 'react';
import { Row } from './layout';
import { useLayout } from './use-layout';

/** A dialog resets it, since the button that opens one is often in a ButtonRow. */
export const ShouldButtonGrowContext = createContext(false);

export function useShouldButtonGrow(): boolean {
  return use(ShouldButtonGrowContext);
}

/** The actions of a pane. On a phone they fill each line, so a wrapped row has no ragged edge. */
export function ButtonRow({
  justify,
  children,
}: {
  justify?: 'flex-end';
  children: ReactNode;
}): ReactNode {
  const isPhone = useLayout() === 'phone';
  return (
    <ShouldButtonGrowContext value={isPhone}>
      <Row wrap align="flex-start" justify={justify}>
        {children}
      </Row>
    </ShouldButtonGrowContext>
  );
}
