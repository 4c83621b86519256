import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useOptimisticValue } from '@/hooks/useOptimisticValue';
import { usePalette } from '@/theme/theme';

import { Touchable } from './Touchable';

/** The picture of a Material 3 switch, for a control that has the switch role itself. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? palette.primary : palette.outlineVariant,
          borderColor: isOn ? palette.primary : palette.outline,
        },
      ]}
    >
      <Animated.View
        style={{
          ...THUMB_STYLE,
          backgroundColor: isOn ? palette.onPrimary : palette.outline,
          transform: [{ translateX: isOn ? 22 : 2 }, { scale: isOn ? 1 : 0.67 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : 150,
        }}
      />
    </View>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): Promise<void> | void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const [isShownOn, changeState] = useOptimisticValue(isOn, onChange);
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isShownOn}
      onPress={() => changeState(!isShownOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isShownOn} />
    </Touchable>
  );
}

const THUMB_STYLE = { width: 24, height: 24, borderRadius: 12 };

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingHorizontal: 4, borderRadius: 24 },
  track: { width: 52, height: 32, justifyContent: 'center', borderRadius: 16, borderWidth: 2 },
});
