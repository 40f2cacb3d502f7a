import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatLocalDay } from '@/platform/locale';
import { Button } from './button';
import type { DateInputProps } from './date-input-props';
import { Dialog } from './dialog';
import { SelectButton } from './select';

// The pickers work on a Date in the device's time zone, so both directions use its local fields.
function toPickerDate(mode: DateInputProps['mode'], value: string): Date {
  if (!value) return new Date();
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

function fromPickerDate(mode: DateInputProps['mode'], date: Date): string {
  const parts =
    mode === 'date'
      ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
      : [date.getHours(), date.getMinutes()];
  return parts.map((part) => String(part).padStart(2, '0')).join(mode === 'date' ? '-' : ':');
}

export function DateInput({
  label,
  mode,
  value,
  onChange,
  maxDay,
  isInvalid,
}: DateInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = {
    mode,
    value: toPickerDate(mode, value),
    maximumDate: maxDay ? toPickerDate('date', maxDay) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromPickerDate(mode, date)),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsOpen(true);
  }

  function acceptValue(): void {
    onChange(fromPickerDate(mode, pickerProps.value));
    setIsOpen(false);
  }

  return (
    <>
      <SelectButton
        label={label}
        text={value && mode === 'date' ? formatLocalDay(value) : value}
        onPress={openPicker}
        isInvalid={isInvalid}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker {...pickerProps} display={mode === 'date' ? 'inline' : 'spinner'} />
          <Button variant="filled" label="Done" onPress={acceptValue} />
        </Dialog>
      )}
    </>
  );
}
