import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../../src/i18n/createI18n';
import { AndroidDatePicker } from '../../../src/platform/datePicker/AndroidDatePicker';
import { IosDatePicker } from '../../../src/platform/datePicker/IosDatePicker';

const i18n = createI18n('en');

function Providers({ children }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

function renderPicker(component) {
  const props = {
    value: '2027-01-10',
    minimumDate: '2027-01-10',
    maximumDate: '2027-01-20',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(createElement(component, props), { wrapper: Providers });
  return props;
}

describe('iOS', () => {
  function chooseDate(date) {
    const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
  }

  test('OK selects the chosen local date', () => {
    const { onSelect } = renderPicker(IosDatePicker);
    chooseDate(new Date(2027, 0, 15, 23, 30));
    fireEvent.press(screen.getByRole('button', { name: 'OK' }));
    expect(onSelect.mock.calls).toEqual([['2027-01-15']]);
  });

  test('Cancel discards the chosen date', () => {
    const { onSelect, onDismiss } = renderPicker(IosDatePicker);
    chooseDate(new Date(2027, 0, 15));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onSelect).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('Android', () => {
  beforeEach(() => {
    Object.assign(DateTimePickerAndroid, { open: jest.fn(), dismiss: jest.fn() });
  });

  test('the selected value lies inside the range on its first day', () => {
    renderPicker(AndroidDatePicker);
    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      minimumDate: new Date(2027, 0, 10, 0),
      value: new Date(2027, 0, 10, 12),
      maximumDate: new Date(2027, 0, 20, 23),
    });
  });

  test('a render keeps the open dialog and reports to the latest callback', () => {
    const props = renderPicker(AndroidDatePicker);
    const onSelect = jest.fn();
    screen.rerender(<AndroidDatePicker {...props} onSelect={onSelect} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 15, 0, 30));
    expect(onSelect.mock.calls).toEqual([['2027-01-15']]);
  });

  test('unmounting closes the dialog', () => {
    renderPicker(AndroidDatePicker);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
