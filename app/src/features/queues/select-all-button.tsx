import type { ReactNode } from 'react';
import { Button } from '@/ui/button';

interface SelectAllButtonProps {
  allIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function SelectAllButton({
  allIds,
  selectedIds,
  onChange,
}: SelectAllButtonProps): ReactNode {
  if (allIds.length === 0) return null;
  return allIds.every((id) => selectedIds.includes(id)) ? (
    <Button variant="plain" label="Select none" onPress={() => onChange([])} />
  ) : (
    <Button variant="plain" label="Select all" onPress={() => onChange(allIds)} />
  );
}
