import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FocusableView } from '@/contexts/appContext';
import { ScrollContext } from '@/contexts/scrollContext';
import { GUTTER } from '@/theme/theme';

import { layoutStyles } from './layoutStyles';

/** Space above a field that is scrolled into view, so that its label shows too. */
const SCROLL_MARGIN = 56;

interface ScrollContentProps {
  /** Stays visible, also above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a `Screen` that is not a list. */
export function ScrollContent({ footer, children }: ScrollContentProps): ReactElement {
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
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}
          style={[layoutStyles.content, !footer && { paddingBottom: GUTTER + insets.bottom }]}
        >
          <ScrollContext value={scrollToView}>{children}</ScrollContext>
        </View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}
