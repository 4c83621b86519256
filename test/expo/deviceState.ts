import { AppState, type AppStateStatus } from 'react-native';

const RealDateTimeFormat = Intl.DateTimeFormat;

/** As in Hermes, only formatters created afterwards use `timeZone`, and `Date` keeps its zone. */
export function setDeviceTimeZone(timeZone: string): void {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locales, options) => new RealDateTimeFormat(locales, { timeZone, ...options }));
}

/** Call before the subject subscribes. Returns a function that changes the state. */
export function mockAppState(initialState: AppStateStatus = 'active'): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
