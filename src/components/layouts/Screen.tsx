import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { AppBar, type AppBarProps } from './AppBar';
import { layoutStyles } from './layoutStyles';

/** The first frame has only the app bar, so that the screen's transition begins at once. */
export function Screen({ children, ...appBarProps }: AppBarProps & { children: ReactNode }): ReactElement {
  const hasContent = useDeferredValue(true, false);
  return (
    <View style={layoutStyles.fill}>
      <AppBar {...appBarProps} />
      {hasContent && children}
    </View>
  );
}
