import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from '@/ui/date-input';

test("the platform's picker yields the day that was picked, also late in the evening", () => {
  const onChange = jest.fn();
  render(<DateInput label="Paid on" mode="date" value="2025-12-01" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Paid on: Dec 1, 2025' }));
  const [pickerProps] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker)
    .mock.lastCall;
  pickerProps.onValueChange({}, new Date(2025, 11, 31, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2025-12-31');
});
