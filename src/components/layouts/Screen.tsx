import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FocusableView } from '@/contexts/appContext';
import { ScrollContext } from '@/contexts/scrollContext';
import { GUTTER } from '@/theme/theme';

import { AppBar, type AppBarProps } from './AppBar';
import { layoutStyles } from './layoutStyles';

/** Space above a field that is scrolled into view, so that its label shows too. */
const SCROLL_MARGIN = 56;

interface ScreenProps extends AppBarProps {
  children: ReactNode;
}

/** An app bar above content that scrolls by itself, such as a list. */
export function Screen({ children, ...appBarProps }: ScreenProps): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      <AppBar {...appBarProps} />
      {children}
    </View>
  );
}

/** A screen of scrolling content. The `footer` stays visible, also above the keyboard. */
export function ScrollScreen({
  footer,
  children,
  ...appBarProps
}: ScreenProps & { footer?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  // The first frame has no content, so that the screen's transition begins at once.
  const hasContent = useDeferredValue(true, false);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: FocusableView) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0), animated: false }),
    );
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <AppBar {...appBarProps} />
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}
          style={[layoutStyles.content, !footer && { paddingBottom: GUTTER + insets.bottom }]}
        >
          <ScrollContext value={scrollToView}>{hasContent && children}</ScrollContext>
        </View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}
