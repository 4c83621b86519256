import { type ReactElement, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useSnackbarInset } from '@/hooks/useSnackbarInset';

interface SnackbarAnchorProps extends ViewProps {
  /** Space to keep free above the bar, as for a floating button. */
  clearance?: number;
}

/** A bar at the bottom edge of a screen. While the screen is focused, the snackbar appears above it. */
export function SnackbarAnchor({ clearance = 0, ...props }: SnackbarAnchorProps): ReactElement {
  const [height, setHeight] = useState(0);
  useSnackbarInset('bottom', height + clearance);
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
