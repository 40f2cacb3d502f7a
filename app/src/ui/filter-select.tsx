import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import type { Option } from './option';
import { OptionDialog } from './select';
import { Text } from './text';
import { createStyleHook, radius, space } from './theme';
import { Touchable } from './touchable';
import { useLayout } from './use-layout';

const useStyles = createStyleHook((palette) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  pill: {
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.controlBorder,
    columnGap: 2,
  },
  narrowPill: { paddingRight: 10 },
  activePill: { borderColor: palette.accent, backgroundColor: palette.selected },
}));

export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().bar}>{children}</View>;
}

interface FilterSelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined is "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // Beside the rail, four filters fit on one line only without their chevrons.
  const isNarrow = useLayout() === 'rail';
  const isActive = value !== undefined;
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Touchable aria-label={`${label}: ${valueLabel ?? 'All'}`} onPress={() => setIsOpen(true)}>
        <Row style={[styles.pill, isNarrow && styles.narrowPill, isActive && styles.activePill]}>
          <Text variant="caption" tone={isActive ? 'accent' : 'ink'}>
            {valueLabel ?? label}
          </Text>
          {!isNarrow && <Icon glyph={ChevronDown} size={14} />}
        </Row>
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={label}
          options={[{ value: undefined, label: 'All' }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
