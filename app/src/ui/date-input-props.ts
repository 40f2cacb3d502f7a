export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:MM` for a time, or empty. */
  value: string;
  onChange: (value: string) => void;
  /** The latest day that can be picked. */
  maxDay?: string;
  isInvalid?: boolean;
}
