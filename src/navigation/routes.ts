import type { NavigationState, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TemplateId } from '@/i18n/templates';
import type { Period } from '@/models/period';
import type { ScheduleKind } from '@/models/schedule';

export type SoundFieldName = 'recordId' | 'preSoundId' | 'finishRecordId' | 'alarmSoundId';

export type ScheduleSource =
  | { type: 'blank'; kind: ScheduleKind }
  | { type: 'template'; templateId: TemplateId }
  | { type: 'saved' | 'duplicate'; scheduleId: string };

export type TabParamList = { Planned: undefined; Manual: undefined };

export type DrawerParamList = {
  Schedules: NavigatorScreenParams<TabParamList> | undefined;
  Sounds: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  /** `editedPeriod` is the result of the Period Editor. */
  ScheduleEditor: { source: ScheduleSource; editedPeriod?: Period };
  /** `recording` is the result of the Recorder. */
  PeriodEditor: { draft: PeriodDraft; recording?: { fieldName: SoundFieldName; soundId: string } };
  Recorder: { target?: RecordingTarget };
  Run: { scheduleId: string };
  Clock: undefined;
  Reliability: undefined;
};

/** The Period Editor field that receives a new recording. */
export interface RecordingTarget {
  draft: PeriodDraft;
  fieldName: SoundFieldName;
}

export interface PeriodDraft {
  source: ScheduleSource;
  period: Period;
  periodIndex: number;
  periodCount: number;
  scheduleName: string;
}

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export function getFocusedRouteName({ routes, index }: NavigationState): string {
  return routes[index]?.name ?? '';
}
