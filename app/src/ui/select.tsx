import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { Column } from './layout';
import { OptionRow, type Option } from './option';
import { Text } from './text';
import { SearchInput, useInputStyles } from './text-input';
import { space } from './theme';
import { Touchable } from './touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingVertical: space.sm,
  },
});

interface SelectButtonProps {
  label: string;
  /** The current choice. */
  text: string | undefined;
  onPress: () => void;
  isInvalid?: boolean;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({ label, text, onPress, isInvalid }: SelectButtonProps): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text || 'Choose'}`}
      onPress={onPress}
      style={[inputStyles.box, styles.button, isInvalid && inputStyles.invalid]}
    >
      <Text tone={text ? 'ink' : 'muted'}>{text || 'Choose'}</Text>
      <Icon glyph={ChevronDown} size={18} />
    </Touchable>
  );
}

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Stays open after a choice. */
  isMultiple?: boolean;
}

export function OptionDialog<Value>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple,
}: OptionDialogProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const term = normalizeForSearch(searchText);
  const matches = options.filter((option) =>
    normalizeForSearch(`${option.label} ${option.description ?? ''}`).includes(term),
  );

  function selectValue(value: Value): void {
    onSelect(value);
    if (!isMultiple) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      toolbar={
        options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
          <SearchInput label="Search" value={searchText} onChange={setSearchText} />
        )
      }
      footer={isMultiple && <Button variant="filled" label="Done" onPress={onClose} />}
    >
      <Column gap="none" role={isMultiple ? 'group' : 'radiogroup'} aria-label={title}>
        {matches.map(({ value, ...option }) => (
          <OptionRow
            key={String(value)}
            {...option}
            role={isMultiple ? 'checkbox' : 'radio'}
            isChecked={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
          />
        ))}
      </Column>
      {matches.length === 0 && <Text tone="muted">Nothing matches.</Text>}
    </Dialog>
  );
}
