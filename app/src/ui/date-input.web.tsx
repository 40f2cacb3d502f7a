import type { ReactNode } from 'react';
import type { DateInputProps } from './date-input-props';
import { fonts, radius, TOUCH_TARGET, usePalette } from './theme';

export function DateInput({
  label,
  mode,
  value,
  onChange,
  maxDay,
  isInvalid,
}: DateInputProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value}
      max={maxDay}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH_TARGET,
        padding: '0 14px',
        border: `1px solid ${isInvalid ? palette.danger : palette.controlBorder}`,
        borderRadius: radius.control,
        background: palette.surface,
        color: palette.ink,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
