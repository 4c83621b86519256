import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FocusableView } from '@/contexts/appContext';
import { ScrollContext } from '@/contexts/scrollContext';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/theme';

import { AppBar, type AppBarProps } from './AppBar';

/** Space above a field that is scrolled into view, so that its label shows too. */
const SCROLL_MARGIN = 56;

interface ScreenProps extends AppBarProps {
  children: ReactNode;
}

/** An app bar above content that scrolls by itself, such as a list. */
export function Screen({ children, ...appBarProps }: ScreenProps): ReactElement {
  return (
    <View style={screenStyles.fill}>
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
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: FocusableView) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0), animated: false }),
    );
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={screenStyles.fill}>
      <AppBar {...appBarProps} />
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}
          style={[screenStyles.content, !footer && { paddingBottom: GUTTER + insets.bottom }]}
        >
          <ScrollContext value={scrollToView}>{children}</ScrollContext>
        </View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 12, padding: GUTTER },
  column: { gap: 12 },
  /** Its children take `grow`, and wrap when their text does not fit. */
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
  roundButtonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    gap: 4,
  },
});
