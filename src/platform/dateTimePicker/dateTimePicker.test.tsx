import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FakeDevice } from '@test/fakes/fakeDevice';
import { PaperProvider } from 'react-native-paper';

import { AppContext, createAppContext } from '@/contexts/appContext';
import { LayoutProvider } from '@/contexts/LayoutProvider';
import { LocalizerProvider } from '@/contexts/LocalizerProvider';
import { createAppServices } from '@/services/appServices';
import type { DateTimePickerProps } from '@/services/device';

import { nativeViews } from '../nativeViews';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const PROPS: DateTimePickerProps = {
  mode: 'time',
  title: 'Start time',
  value: '02:30',
  locale: 'en-US',
  hour24: true,
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  it('opens in UTC', () => {
    render(<AndroidDateTimePicker {...PROPS} />);

    expect(getDialogOptions()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T02:30:00Z'),
    });
  });

  it.each([
    ['time', '02:30', '23:45'],
    ['date', '2027-01-11', '2027-03-28'],
  ] as const)('confirms the selected %s', (mode, value, expectedValue) => {
    render(<AndroidDateTimePicker {...PROPS} mode={mode} value={value} />);

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, new Date('2027-03-28T23:45:00Z'));

    expect(PROPS.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it('cancels when the dialog is dismissed', () => {
    render(<AndroidDateTimePicker {...PROPS} />);

    getDialogOptions()?.onDismiss?.();

    expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen when its callbacks change', () => {
    render(<AndroidDateTimePicker {...PROPS} />);

    screen.rerender(<AndroidDateTimePicker {...PROPS} onConfirm={jest.fn()} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes when it is unmounted', () => {
    render(<AndroidDateTimePicker {...PROPS} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('iOS', () => {
  function selectTime(instant: string): void {
    const context = createAppContext(createAppServices(new FakeDevice(0)), nativeViews);
    render(
      <AppContext value={context}>
        <LocalizerProvider>
          <LayoutProvider>
            <PaperProvider>
              <IosDateTimePicker {...PROPS} />
            </PaperProvider>
          </LayoutProvider>
        </LocalizerProvider>
      </AppContext>,
    );
    const pickerProps = jest.mocked(NativeDateTimePicker).mock.lastCall?.[0];
    act(() => pickerProps?.onValueChange?.(CHANGE_EVENT, new Date(instant)));
  }

  it('confirms the selected time', () => {
    selectTime('2000-01-01T00:05:00Z');

    fireEvent.press(screen.getByRole('button', { name: 'OK' }));

    expect(PROPS.onConfirm).toHaveBeenCalledWith('00:05');
  });

  it('discards the selection on Cancel', () => {
    selectTime('2000-01-01T00:05:00Z');

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
    expect(PROPS.onConfirm).not.toHaveBeenCalled();
  });
});
