import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
}

/** Options from a table of labels by value. */
export function buildOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Options whose labels are their values. */
export function buildPlainOptions<Value extends string | number>(
  values: readonly Value[] = [],
): Option<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

const GLYPHS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});

interface OptionRowProps extends Omit<Option, 'value'> {
  role: keyof typeof GLYPHS;
  isChecked: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function OptionRow({
  label,
  description,
  role,
  isChecked,
  onPress,
  isDisabled,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        glyph={GLYPHS[role][isChecked ? 'checked' : 'unchecked']}
        tone={isChecked ? 'accent' : 'muted'}
        size={22}
      />
      <Column fill gap="none">
        <Text tone={isDisabled ? 'muted' : 'ink'}>{label}</Text>
        {description !== undefined && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}
