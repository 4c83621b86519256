import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { joinDetails } from '@/i18n/formatter';
import { usePalette } from '@/theme/theme';

import { Icon, type IconName } from '../controls/Icon';
import { Caption, Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { getSelectedLabel, OptionDialog, type OptionProps } from '../dialogs/OptionDialog';
import { FieldError, FieldOutline } from './Outline';
import { useFieldFocus } from './useFieldFocus';
import type { FieldProps } from './fieldProps';

interface SelectFieldProps extends Pick<FieldProps<unknown>, 'error' | 'focusRef'> {
  label: string;
  valueText: string;
  detail?: string;
  icon?: IconName;
  isProminent?: boolean;
  style?: StyleProp<ViewStyle>;
  renderPicker(closePicker: () => void): ReactNode;
}

/** An outlined field that shows a value and opens a picker for it. */
export function SelectField({
  label,
  valueText,
  detail,
  icon = 'menu-down',
  isProminent,
  error,
  focusRef,
  style,
  renderPicker,
}: SelectFieldProps): ReactElement {
  const palette = usePalette();
  const viewRef = useFieldFocus<View>(focusRef);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={style}>
      <FieldOutline label={label} isInvalid={error !== undefined}>
        <Touchable
          viewRef={viewRef}
          label={joinDetails([label, valueText, detail], 'words')}
          accessibilityHint={error}
          opensScreen
          onPress={() => setIsOpen(true)}
          style={styles.field}
        >
          <View style={styles.value}>
            <Text variant={isProminent ? 'titleLarge' : 'bodyLarge'}>{valueText}</Text>
            {detail && <Caption>{detail}</Caption>}
          </View>
          <Icon name={icon} color={palette.onSurfaceVariant} />
        </Touchable>
      </FieldOutline>
      <FieldError message={error} />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </View>
  );
}

export function OptionField<Value>({
  style,
  ...props
}: OptionProps<Value> & Pick<SelectFieldProps, 'style'>): ReactElement {
  return (
    <SelectField
      label={props.label}
      valueText={getSelectedLabel(props)}
      style={style}
      renderPicker={(closePicker) => <OptionDialog {...props} onClose={closePicker} />}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    paddingBottom: 8,
    borderRadius: 6,
  },
  value: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
