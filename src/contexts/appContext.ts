import { type ComponentType, createContext, use } from 'react';
import type { View, ViewProps } from 'react-native';

import type { Settings } from '@/models/settings';
import type { AppServices } from '@/services/appServices';
import type { DateTimePickerProps } from '@/services/device';

import { Overlays } from './overlays';
import { ScreenReader } from './screenReader';

/** The parts of the interface that need a device. An entry point supplies them. */
export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A view whose `onMagicTap` receives VoiceOver's two-finger double tap. */
  MagicTapView: ComponentType<ViewProps>;
  /** Moves the screen reader's focus. */
  focusView(view: FocusableView): void;
  /** Has the screen reader speak `text` after what it is speaking. */
  announceText(text: string): void;
  /** Applies the appearance to the system's pickers and keyboard. */
  setAppearance(appearance: Settings['appearance']): void;
}

export type FocusableView = Pick<
  View,
  'focus' | 'blur' | 'measure' | 'measureInWindow' | 'measureLayout' | 'setNativeProps'
>;

export interface AppContextValue {
  services: AppServices;
  nativeViews: NativeViews;
  overlays: Overlays;
  screenReader: ScreenReader;
}

export function createAppContext(services: AppServices, nativeViews: NativeViews): AppContextValue {
  const screenReader = new ScreenReader(services, nativeViews);
  return { services, nativeViews, screenReader, overlays: new Overlays(screenReader) };
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppContext');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}
