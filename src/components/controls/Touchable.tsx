import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import {
  type AccessibilityProps,
  type Role,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppContext } from '@/contexts/appContext';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';
import { MIN_TARGET_SIZE } from '@/theme/theme';

import type { IconName } from './Icon';

/** Visible on light and dark fills alike. */
const RIPPLE_COLOR = 'rgba(128, 150, 172, 0.32)';

/** One command, offered in a menu and as a screen reader action. */
export interface Command {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

export interface TouchableProps extends AccessibilityProps {
  label: string;
  role?: Role;
  onPress(): void;
  /** Highlights the control from its activation, by touch or otherwise, until its screen or dialog has rendered. */
  opensScreen?: boolean;
  disabled?: boolean;
  tabIndex?: 0 | -1;
  commands?: Command[];
  viewRef?: RefObject<View | null>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, a label, press feedback and a target of at least 48 dp. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  opensScreen,
  commands,
  viewRef,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { screenReader } = useAppContext();
  const ownRef = useRef<View>(null);
  const ref = viewRef ?? ownRef;
  // `changeIsOpening` calls `onPress` once the highlight is drawn.
  const [isOpening, changeIsOpening] = useOptimisticValue(false, () => onPress());

  return (
    <TouchableRipple
      ref={ref}
      borderless
      rippleColor={RIPPLE_COLOR}
      underlayColor={RIPPLE_COLOR}
      role={role}
      aria-label={label}
      accessibilityActions={commands?.map((command) => ({ name: command.label, label: command.label }))}
      onAccessibilityAction={
        commands &&
        (({ nativeEvent }) => commands.find((command) => command.label === nativeEvent.actionName)?.onPress())
      }
      onPress={() => {
        screenReader.recordPress(ref);
        if (opensScreen) changeIsOpening(true);
        else onPress();
      }}
      style={[styles.target, props.disabled && styles.disabled, style]}
      {...props}
    >
      <>
        {children}
        {isOpening && <View testID="opening-highlight" style={[StyleSheet.absoluteFill, styles.highlight]} />}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  disabled: { opacity: 0.45 },
  highlight: { backgroundColor: RIPPLE_COLOR },
});
