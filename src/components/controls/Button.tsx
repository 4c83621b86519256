import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import type { ColorToken } from '@/theme/colors';
import { usePalette } from '@/theme/theme';

import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonMode = 'filled' | 'tonal' | 'outlined' | 'text';

const MODE_COLORS: Record<ButtonMode, { content: ColorToken; fill?: ColorToken }> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'onPrimaryContainer', fill: 'primaryContainer' },
  outlined: { content: 'primaryText' },
  text: { content: 'primaryText' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, where it is shorter than `label`. */
  text?: string;
  mode?: ButtonMode;
  icon?: IconName;
  color?: ColorToken;
  /** Shows a spinner while the button's action is pending. */
  isBusy?: boolean;
}

/** Paper's Button is 40 dp high and truncates its label to one line. This one grows with its text. */
export function Button({
  text,
  mode = 'filled',
  icon,
  color,
  isBusy,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { isStacked } = useLayout();
  const { content, fill } = MODE_COLORS[mode];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: palette[fill] },
        mode === 'outlined' && { borderWidth: 1, borderColor: palette[color ?? 'outline'] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color ?? content]} />}
      {icon && !isStacked && <Icon name={icon} size={22} color={palette[color ?? content]} />}
      <Text variant="labelLarge" color={color ?? content} isCentered>
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  mode?: ButtonMode;
  size?: number;
  iconColor?: string;
}

export function IconButton({
  icon,
  mode = 'text',
  size = 48,
  iconColor,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const { content, fill } = MODE_COLORS[mode];
  return (
    <Touchable
      style={[
        styles.iconButton,
        { width: size, height: size },
        fill && { backgroundColor: palette[fill] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={iconColor ?? palette[fill ? content : 'onSurfaceVariant']} />
    </Touchable>
  );
}

/** A round button with its label below it, for the transport controls of a run or a recording. */
export function RoundButton({
  icon,
  text,
  isPrimary,
  ...props
}: Omit<ButtonProps, 'mode' | 'color' | 'isBusy'> & { icon: IconName; isPrimary?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable style={styles.roundButton} {...props}>
      <IconCircle
        name={icon}
        size={isPrimary ? 84 : 64}
        color={isPrimary ? palette.onPrimary : palette.onPrimaryContainer}
        backgroundColor={isPrimary ? palette.primary : palette.primaryContainer}
      />
      <Text variant="titleSmall" maxFontSizeMultiplier={1.5} isCentered>
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 24,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
  roundButton: { alignItems: 'center', gap: 4, minWidth: 84, maxWidth: '100%', padding: 4, borderRadius: 16 },
});
