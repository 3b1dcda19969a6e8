import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '../../src/native/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const EVENING = new Date(2025, 0, 15, 18, 5);

function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<TimePicker time="07:30" {...callbacks} />);
  return { ...callbacks, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

test.each(['android', 'ios'] as const)(
  'opens at the given time on %s',
  platform => {
    const { picker } = renderPicker(platform);

    expect(picker.props.value.toTimeString()).toMatch(/^07:30/);
  },
);

test('Android confirms the time of its dialog', () => {
  const { picker, onConfirm } = renderPicker('android');

  fireEvent(picker, 'valueChange', {}, EVENING);

  expect(onConfirm).toHaveBeenCalledWith('18:05');
});

test('Android cancels when its dialog is dismissed', () => {
  const { picker, onCancel } = renderPicker('android');

  fireEvent(picker, 'dismiss');

  expect(onCancel).toHaveBeenCalled();
});

test('new callbacks do not reset the Android dialog', () => {
  const { picker } = renderPicker('android');
  const previousProps = picker.props;

  screen.rerender(
    <TimePicker time="07:30" onConfirm={jest.fn()} onCancel={jest.fn()} />,
  );

  expect(picker.props).toEqual(previousProps);
});

test('iOS confirms only on Done', () => {
  const { picker, onConfirm } = renderPicker('ios');

  fireEvent(picker, 'valueChange', {}, EVENING);
  expect(onConfirm).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm).toHaveBeenCalledWith('18:05');
});
