import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync } from 'expo-screen-orientation';
import { type AppStateStatus, Dimensions } from 'react-native';

import { mockAppState } from '@test/expo/deviceState';

import { ExpoDisplay } from './display';
import { lifecycle } from './lifecycle';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { DEFAULT: 'default', PORTRAIT_UP: 'portrait', LANDSCAPE: 'landscape' },
  lockAsync: jest.fn(),
}));

function createDisplay({
  widthDp = 390,
  appState = 'active',
}: { widthDp?: number; appState?: AppStateStatus } = {}) {
  const screen = { orientation: 'unset', isKeptAwake: false, isNavigationBarHidden: false };
  jest.mocked(lockAsync).mockImplementation(async (lock) => void (screen.orientation = String(lock)));
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async () => void (screen.isKeptAwake = true));
  jest.mocked(deactivateKeepAwake).mockImplementation(async () => void (screen.isKeptAwake = false));
  jest
    .mocked(NavigationBar.setHidden)
    .mockImplementation((isHidden) => (screen.isNavigationBarHidden = isHidden));
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: widthDp, height: 1024, scale: 2, fontScale: 1 });
  const setAppState = mockAppState(appState);
  return { display: new ExpoDisplay(lifecycle), screen, setAppState };
}

it('locks landscape, hides the navigation bar and keeps the screen on in clock mode', () => {
  const { display, screen } = createDisplay();

  display.enterClockMode();

  expect(screen).toEqual({ orientation: 'landscape', isKeptAwake: true, isNavigationBarHidden: true });
});

it.each([
  [390, 'portrait'],
  [768, 'default'],
])('restores a screen %i dp wide to the %s orientation on exit', (widthDp, orientation) => {
  const { display, screen } = createDisplay({ widthDp });

  const exitClockMode = display.enterClockMode();
  exitClockMode();

  expect(screen).toEqual({ orientation, isKeptAwake: false, isNavigationBarHidden: false });
});

it('locks no orientation in a process that starts in the background', () => {
  const { screen } = createDisplay({ appState: 'background' });

  expect(screen.orientation).toBe('unset');
});

it('locks portrait when a process that started in the background is opened', () => {
  const { screen, setAppState } = createDisplay({ appState: 'background' });

  setAppState('active');

  expect(screen.orientation).toBe('portrait');
});

it('stays in landscape on return to the foreground', () => {
  const { display, screen, setAppState } = createDisplay();
  display.enterClockMode();

  setAppState('background');
  setAppState('active');

  expect(screen.orientation).toBe('landscape');
});

it('keeps the screen on when the orientation lock never completes', () => {
  const { display, screen } = createDisplay();
  jest.mocked(lockAsync).mockReturnValue(new Promise(() => {}));

  display.enterClockMode();

  expect(screen.isKeptAwake).toBe(true);
});
