import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface CheckboxProps {
  /** For screen readers. The row beside the box is its visible label. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={{ alignItems: 'center' }}
    >
      <Icon
        glyph={isChecked ? SquareCheck : Square}
        tone={isChecked ? 'accent' : 'muted'}
        size={22}
      />
    </Touchable>
  );
}
