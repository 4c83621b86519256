import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

import type { Display, Lifecycle } from '@/services/device';

const KEEP_AWAKE_TAG = 'clockMode';
const MIN_TABLET_WIDTH_DP = 600;

export class ExpoDisplay implements Display {
  private isClockMode = false;

  constructor(lifecycle: Lifecycle) {
    // Android's manifest cannot lock phones alone, and a lock lasts only as long as its activity.
    if (lifecycle.isForeground()) this.applyOrientation();
    lifecycle.subscribe((isForeground) => {
      if (isForeground) this.applyOrientation();
    });
  }

  enterClockMode(): () => void {
    this.setClockMode(true);
    return () => this.setClockMode(false);
  }

  private setClockMode(isClockMode: boolean): void {
    this.isClockMode = isClockMode;
    this.applyOrientation();
    if (Platform.OS === 'android') NavigationBar.setHidden(isClockMode);
    const setKeepAwake = isClockMode ? activateKeepAwakeAsync : deactivateKeepAwake;
    setKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
  }

  private applyOrientation(): void {
    lockAsync(this.isClockMode ? OrientationLock.LANDSCAPE : getDefaultOrientation()).catch(logFailure);
  }
}

function getDefaultOrientation(): OrientationLock {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= MIN_TABLET_WIDTH_DP;
  return isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
}

/** On Android these calls reject once the activity is destroyed. */
function logFailure(error: unknown): void {
  console.warn('Display change failed', error);
}
