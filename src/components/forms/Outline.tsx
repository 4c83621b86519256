import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import type { ColorToken } from '@/theme/colors';
import { usePalette } from '@/theme/theme';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

const LEGEND_LINE_HEIGHT = 20;
const RADIUS = 8;

interface OutlineProps {
  legend: ReactNode;
  color: ColorToken;
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A border with a gap for `legend`. Unlike the label of Paper's TextInput, the legend wraps. */
function Outline({ legend, color, isEmphasized, style, children }: OutlineProps): ReactElement {
  const { fontScale } = useLayout();
  const borderColor = usePalette()[color];
  const width = isEmphasized ? 2 : 1;
  const topEdge = { borderColor, borderTopWidth: width, marginTop: (LEGEND_LINE_HEIGHT * fontScale) / 2 };
  return (
    <View style={style}>
      <View style={styles.legendRow}>
        <View style={[styles.leftCorner, topEdge, { borderLeftWidth: width }]} />
        {legend}
        <View style={[styles.rightCorner, topEdge, { borderRightWidth: width }]} />
      </View>
      <View style={[styles.body, { borderColor }, isEmphasized && styles.emphasizedBody]}>{children}</View>
    </View>
  );
}

export function FormSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Outline
      color="outline"
      legend={
        <Text role="heading" variant="labelSmall" color="primaryText">
          {title}
        </Text>
      }
    >
      <View style={styles.section}>{children}</View>
    </Outline>
  );
}

interface FieldOutlineProps extends Pick<OutlineProps, 'style' | 'children'> {
  label: string;
  /** Exposes the legend to screen readers, so that the control can refer to it. */
  labelId?: string;
  isInvalid: boolean;
  isFocused?: boolean;
}

export function FieldOutline({
  label,
  labelId,
  isInvalid,
  isFocused,
  ...props
}: FieldOutlineProps): ReactElement {
  const focusColor = isFocused ? 'primaryText' : undefined;
  const color = isInvalid ? 'error' : focusColor;
  return (
    <Outline
      color={color ?? 'outline'}
      isEmphasized={color !== undefined}
      legend={
        <Text
          nativeID={labelId}
          aria-hidden={!labelId}
          variant="bodyMedium"
          color={color ?? 'onSurfaceVariant'}
        >
          {label}
        </Text>
      }
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const palette = usePalette();
  if (!message) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color={palette.error} />
      <Text role="alert" variant="labelMedium" color="error">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legendRow: { flexDirection: 'row', gap: 2 },
  leftCorner: { width: 12, borderTopLeftRadius: RADIUS },
  rightCorner: { flexGrow: 1, minWidth: 6, borderTopRightRadius: RADIUS },
  // The padding makes up for the thinner border, so that the content does not move on focus.
  body: {
    borderWidth: 1,
    borderTopWidth: 0,
    paddingHorizontal: 1,
    paddingBottom: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  emphasizedBody: { borderWidth: 2, paddingHorizontal: 0, paddingBottom: 0 },
  section: { gap: 8, padding: 8, paddingTop: 4 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 4 },
});
