import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../../src/components/DateField';
import '../../src/i18n';

jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 30) }));
afterEach(() => jest.restoreAllMocks());

function openField(value?: string) {
  const onChange = jest.fn();
  render(<DateField label="Expiry date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText(/^Expiry date, /));
  return onChange;
}

test('iOS: the wheels start at local noon and report a calendar date', () => {
  const onChange = openField('2027-03-23');
  const [nativePicker] = screen.UNSAFE_getByType(DateTimePicker).children;
  expect(nativePicker.props.date).toBe(new Date(2027, 2, 23, 12).getTime());
  fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: new Date(2027, 2, 24, 12).getTime() } });
  expect(onChange.mock.calls).toEqual([['2027-03-24']]);
});

test('iOS: Done chooses today when the wheels were not moved', () => {
  const onChange = openField();
  fireEvent.press(screen.getByLabelText('Done'));
  expect(onChange.mock.calls).toEqual([['2027-03-10']]);
});

test('Android: the dialog starts at local noon, and the date can be chosen and cleared', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  const onChange = openField('2027-03-23');
  const [[options]] = openDialog.mock.calls;
  expect(options).toMatchObject({ mode: 'date', value: new Date(2027, 2, 23, 12) });
  options.onValueChange({}, new Date(2027, 3, 1, 12));
  fireEvent.press(screen.getByLabelText('Clear Expiry date'));
  expect(onChange.mock.calls).toEqual([['2027-04-01'], [undefined]]);
});
