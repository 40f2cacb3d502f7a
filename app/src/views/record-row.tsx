import { memo, useCallback, type ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/ui/list-row';

interface RecordRowProps<Item> {
  item: Item;
  describeRow: (item: Item) => ListRowProps;
  isSelected: boolean;
  onSelect: (id: string) => void;
}

function UnmemoizedRecordRow<Item extends { id: string }>({
  item,
  describeRow,
  isSelected,
  onSelect,
}: RecordRowProps<Item>): ReactNode {
  const selectItem = useCallback(() => onSelect(item.id), [onSelect, item.id]);
  return <ListRow isSelected={isSelected} onPress={selectItem} {...describeRow(item)} />;
}

/** A selectable row. It skips rendering while `describeRow`, or each value that it returns, is the same. */
export const RecordRow = memo(UnmemoizedRecordRow) as typeof UnmemoizedRecordRow;
