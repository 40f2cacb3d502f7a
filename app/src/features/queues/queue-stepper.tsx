import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState, type ReactNode } from 'react';
import type { ApiList } from '@/api/queries';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyleHook, space } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';
import { useSelection } from '@/views/list-detail';

const useStyles = createStyleHook((palette) => ({
  bar: { paddingHorizontal: space.lg, borderBottomWidth: 1, borderColor: palette.hairline },
  // Shares the line of the Back button.
  phoneBar: { position: 'absolute', top: 0, right: space.lg },
}));

interface QueueStepperProps {
  list: ApiList<{ id: string }>;
  currentId: string;
}

/**
 * The position of `currentId` in `list`, and a button to the next record. A decision never
 * advances by itself, so a double tap cannot decide two records.
 */
export function QueueStepper({ list, currentId }: QueueStepperProps): ReactNode {
  const styles = useStyles();
  const isPhone = useLayout() === 'phone';
  const { replaceSelection } = useSelection();
  const items = list.data ?? [];
  const index = items.findIndex(({ id }) => id === currentId);
  const isListed = index !== -1;
  const [lastIndex, setLastIndex] = useState(index);
  if (isListed && index !== lastIndex) setLastIndex(index);
  if (lastIndex === -1) return null;

  // A decided record leaves the list, and its successor takes its index.
  const nextItem = isListed ? items[index + 1] : (items[lastIndex] ?? items[0]);
  const countText = `${items.length}${list.hasNextPage ? '+' : ''}`;

  function showNextItem(): void {
    if (nextItem) replaceSelection(nextItem.id);
    if (nextItem === items.at(-1) && list.hasNextPage) void list.fetchNextPage();
  }

  return (
    <Row gap="xl" justify="flex-end" style={isPhone ? styles.phoneBar : styles.bar}>
      <Text variant="small" tone="muted" isNumeric>
        {isListed ? `${index + 1} of ${countText}` : `${countText} left`}
      </Text>
      <Button
        variant="plain"
        icon={ArrowDown}
        label="Next"
        isDisabled={!nextItem}
        onPress={showNextItem}
      />
    </Row>
  );
}
