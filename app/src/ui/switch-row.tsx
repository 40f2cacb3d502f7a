import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { TOUCH_TARGET, usePalette } from './theme';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const palette = usePalette();
  // react-native-web has a separate prop for the thumb of a switch that is on.
  const thumbColors = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };
  return (
    <Row gap="lg" style={{ minHeight: TOUCH_TARGET }}>
      <Column fill gap="none">
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: palette.accent, false: palette.controlBorder }}
        {...thumbColors}
      />
    </Row>
  );
}
