import type { ReactElement } from 'react';
import {
  AccessibilityInfo,
  Appearance,
  type HostInstance,
  NativeComponentRegistry,
  Platform,
  View,
  type ViewProps,
} from 'react-native';

import type { NativeViews } from '@/contexts/appContext';

import { DateTimePicker } from './dateTimePicker';

// React Native 0.86 emits the magic tap only if the native prop `onAccessibilityMagicTap` is set, but
// View's configuration lets only `onMagicTap` through. This is the same native view with that prop added.
const MagicTapHostView = NativeComponentRegistry.get<ViewProps & { onAccessibilityMagicTap: boolean }>(
  'View',
  () => ({
    uiViewClassName: 'RCTView',
    validAttributes: { onAccessibilityMagicTap: true },
  }),
);

function IosMagicTapView(props: ViewProps): ReactElement {
  return <MagicTapHostView {...props} collapsable={false} onAccessibilityMagicTap />;
}

export const nativeViews: NativeViews = {
  DateTimePicker,
  MagicTapView: Platform.OS === 'ios' ? IosMagicTapView : View,
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus'),
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
