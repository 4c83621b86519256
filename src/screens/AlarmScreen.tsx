import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconCircle } from '@/components/controls/Icon';
import { Text, type TextProps } from '@/components/controls/Text';
import { TimeNumeral } from '@/components/controls/TimeNumeral';
import { Touchable } from '@/components/controls/Touchable';
import { ModalLayer } from '@/components/dialogs/ModalLayer';
import { Gradient } from '@/components/layouts/Gradient';
import { layoutStyles } from '@/components/layouts/layoutStyles';
import { useAppContext } from '@/contexts/appContext';
import { useLocalTime, useSecondsUntil } from '@/hooks/useClock';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/formatter';
import type { Alarm } from '@/models/alarm';
import { findRingingAlarm } from '@/scheduling/alarms';
import { MINUTE_MS } from '@/scheduling/localTime';
import { ALARM_COLORS } from '@/theme/colors';

function AlarmText(props: TextProps): ReactElement {
  return <Text isCentered style={styles.text} {...props} />;
}

function TimeoutText({ timeoutAt }: { timeoutAt: number }): ReactElement {
  const { t, formatter } = useLocalizer();
  return (
    <AlarmText>
      {t('alarm.stopsIn', { duration: formatter.formatDuration(useSecondsUntil(timeoutAt), 'words') })}
    </AlarmText>
  );
}

interface RingingAlarmProps {
  alarm: Alarm;
  waitingCount: number;
  onDismiss(): void;
  onSnooze(): void;
}

function RingingAlarm({ alarm, waitingCount, onDismiss, onSnooze }: RingingAlarmProps): ReactElement {
  const { t, formatter } = useLocalizer();
  const { isShort, isStacked, isLandscape } = useLayout();
  const { time } = useLocalTime(MINUTE_MS);
  const dismissRef = useRef<View>(null);
  const title = t('alarm.title', { name: alarm.scheduleName });
  const message = alarm.finishMessage || (alarm.label && t('alarm.finished', { name: alarm.label }));

  return (
    // The back gesture snoozes, so that an accidental one does not lose the alarm.
    <ModalLayer label={title} initialFocusRef={dismissRef} onRequestClose={onSnooze}>
      <View style={styles.background}>
        <Gradient colors={ALARM_COLORS.gradient} />
        <SafeAreaView style={[layoutStyles.fill, isLandscape && styles.landscape]}>
          <ScrollView
            tabIndex={0}
            persistentScrollbar
            style={layoutStyles.fill}
            contentContainerStyle={styles.details}
          >
            {!isShort && (
              <View style={[styles.halo, styles.icon]}>
                <View style={styles.halo}>
                  <IconCircle
                    name="alarm"
                    size={132}
                    color={ALARM_COLORS.onButton}
                    backgroundColor={ALARM_COLORS.text}
                  />
                </View>
              </View>
            )}
            <TimeNumeral time={time} fontSize={72} maxWidth={220} color={ALARM_COLORS.text} />
            <AlarmText role="heading" variant="headlineMedium">
              {alarm.scheduleName}
            </AlarmText>
            {message !== '' && <AlarmText variant="titleMedium">{message}</AlarmText>}
            {waitingCount > 0 && <AlarmText>{t('alarm.waitingCount', { count: waitingCount })}</AlarmText>}
            <TimeoutText timeoutAt={alarm.timeoutAt ?? alarm.dueAt} />
          </ScrollView>
          <View style={[layoutStyles.content, isLandscape && styles.landscapeButtons]}>
            <Touchable
              viewRef={dismissRef}
              label={t('actions.dismiss')}
              accessibilityHint={title}
              onPress={onDismiss}
              style={[styles.button, styles.dismiss, isStacked && styles.shortDismiss]}
            >
              <Text variant="headlineMedium" isCentered style={styles.dismissText}>
                {t('actions.dismiss')}
              </Text>
            </Touchable>
            <Touchable
              label={t('actions.snooze')}
              accessibilityHint={formatter.formatDuration(alarm.snoozeSec, 'words')}
              onPress={onSnooze}
              style={styles.button}
            >
              <AlarmText variant="titleMedium">
                {joinDetails([t('actions.snooze'), formatter.formatDuration(alarm.snoozeSec)])}
              </AlarmText>
            </Touchable>
          </View>
        </SafeAreaView>
      </View>
    </ModalLayer>
  );
}

/** Covers every other screen while an alarm is ringing. */
export function AlarmScreen(): ReactElement | null {
  const { services, screenReader } = useAppContext();
  const { t } = useLocalizer();
  // A double tap must not also dismiss the next alarm.
  const guardDoubleTap = useDoubleTapGuard();
  const alarms = useStore(services.stores.alarms.state);
  const alarm = findRingingAlarm(alarms);
  if (!alarm) return null;

  const snoozeAlarm = (): void => {
    services.controls.snoozeAlarm(alarm.id);
    screenReader.announceText(t('notification.alarmSnoozed'));
  };
  return (
    <RingingAlarm
      key={alarm.id}
      alarm={alarm}
      waitingCount={alarms.filter(({ state }) => state === 'waiting').length}
      onDismiss={() => guardDoubleTap(() => services.controls.dismissAlarm(alarm.id))}
      onSnooze={() => guardDoubleTap(snoozeAlarm)}
    />
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: ALARM_COLORS.gradient[0] },
  landscape: { flexDirection: 'row' },
  landscapeButtons: { width: '44%', marginRight: '4%' },
  details: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 16 },
  icon: { marginBottom: 20 },
  halo: { padding: 22, borderRadius: 999, backgroundColor: 'rgba(255, 255, 255, 0.12)' },
  text: { flexShrink: 0, color: ALARM_COLORS.text },
  button: {
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 16,
    borderRadius: 56,
    borderWidth: 2,
    borderColor: ALARM_COLORS.text,
  },
  dismiss: { minHeight: 112, backgroundColor: ALARM_COLORS.text },
  shortDismiss: { minHeight: 72 },
  dismissText: { color: ALARM_COLORS.onButton },
});
