import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/services/device';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

export const DateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
