import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}

export function IconCircle({
  name,
  color,
  backgroundColor,
  size = 48,
}: IconProps & { backgroundColor?: string }): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
