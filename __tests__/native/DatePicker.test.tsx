import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onConfirm = jest.fn();
  render(
    <DatePicker
      date="2027-07-10"
      maxDate="2027-07-10"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return { onConfirm, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

test.each(['android', 'ios'] as const)(
  'offers the whole of the last date on %s',
  platform => {
    expect(renderPicker(platform).picker.props).toMatchObject({
      mode: 'date',
      value: new Date(2027, 6, 10, 12),
      maximumDate: new Date(2027, 6, 10, 23, 59, 59, 999),
    });
  },
);

test('confirms the local date, not that of UTC', () => {
  const { picker, onConfirm } = renderPicker('android');

  fireEvent(picker, 'valueChange', {}, new Date('2027-07-04T23:30Z'));

  expect(onConfirm).toHaveBeenCalledWith('2027-07-05');
});
