import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useLayout } from '@/hooks/useLayout';
import { joinDetails } from '@/i18n/formatter';
import type { ColorToken } from '@/theme/colors';
import { GUTTER, usePalette } from '@/theme/theme';

import { Icon, type IconName } from '../controls/Icon';
import { SwitchTrack } from '../controls/Switch';
import { Caption, Text } from '../controls/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Card } from '../layouts/Card';

interface RowContentProps {
  icon?: IconName;
  iconColor?: ColorToken;
  title: string;
  description?: string;
}

export function RowContent({
  icon,
  iconColor = 'primary',
  title,
  description,
}: RowContentProps): ReactElement {
  const palette = usePalette();
  const { isStacked } = useLayout();
  return (
    <>
      {icon && !isStacked && <Icon name={icon} color={palette[iconColor]} />}
      <View style={rowStyles.text}>
        <Text variant="titleSmall">{title}</Text>
        {description ? <Caption>{description}</Caption> : null}
      </View>
    </>
  );
}

/** A row that a screen reader reads as one text. */
export function TextRow({ label, ...content }: RowContentProps & { label?: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={label ?? joinDetails([content.title, content.description], 'words')}
      style={[rowStyles.row, rowStyles.text]}
    >
      <RowContent {...content} />
    </View>
  );
}

interface ListRowProps extends RowContentProps, Pick<TouchableProps, 'disabled' | 'opensScreen' | 'onPress'> {
  label?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  trailing,
  disabled,
  opensScreen,
  onPress,
  ...content
}: ListRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={label ?? joinDetails([content.title, content.description], 'words')}
      disabled={disabled}
      opensScreen={opensScreen}
      onPress={onPress}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" color={palette.onSurfaceVariant} /> : trailing}
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & { isOn: boolean; onChange(isOn: boolean): void }): ReactElement {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider bold style={rowStyles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  /** A `TextRow` or `Touchable`, followed by a button that is its own focus target. */
  rowWithButton: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
  divider: { marginHorizontal: GUTTER },
});
