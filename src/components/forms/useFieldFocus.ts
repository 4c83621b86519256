import { type RefObject, use, useImperativeHandle, useRef } from 'react';

import { type FocusableView, useAppContext } from '@/contexts/appContext';
import { ScrollContext } from '@/contexts/scrollContext';

import type { FieldProps } from './fieldProps';

/** Returns the ref for a field's control. Focusing the field scrolls to it, and moves the screen reader there. */
export function useFieldFocus<Control extends FocusableView>(
  focusRef: FieldProps<unknown>['focusRef'],
): RefObject<Control | null> {
  const { screenReader } = useAppContext();
  const scrollToView = use(ScrollContext);
  const controlRef = useRef<Control>(null);

  useImperativeHandle(focusRef, () => ({
    focus: () => {
      if (!controlRef.current) return;
      controlRef.current.focus();
      scrollToView?.(controlRef.current);
      screenReader.requestFocus(controlRef);
    },
  }));
  return controlRef;
}
