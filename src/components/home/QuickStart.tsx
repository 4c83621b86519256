import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/appContext';
import { useAction } from '@/hooks/useAction';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MINUTE_MS, toLocalTime } from '@/scheduling/localTime';
import type { QuickTimerRequest } from '@/scheduling/quickTimers';

import { Button } from '../controls/Button';
import { Dialog } from '../dialogs/Dialog';
import { DateTimeDialog } from '../forms/DateTimeField';
import { SectionHeading } from '../layouts/Heading';
import { layoutStyles } from '../layouts/layoutStyles';
import { DurationTimerForm, SinceTimerForm } from './QuickTimerForms';

const PRESET_DURATIONS_SEC = [60, 300, 600];
const SUGGESTED_COUNTDOWN_MS = 30 * MINUTE_MS;

interface StartProps {
  onStart(request: QuickTimerRequest): void;
}

function PresetButton({ durationSec, onStart }: StartProps & { durationSec: number }): ReactElement {
  const { t, formatter } = useLocalizer();
  const guardDoubleTap = useDoubleTapGuard();
  return (
    <Button
      mode="tonal"
      text={formatter.formatDuration(durationSec)}
      label={t('quickStart.startTimer', { duration: formatter.formatDuration(durationSec, 'words') })}
      onPress={() => guardDoubleTap(() => onStart({ type: 'duration', durationSec }))}
      style={styles.button}
    />
  );
}

function QuickTimerDialog({
  type,
  onStart,
  onClose,
}: StartProps & { type: QuickTimerRequest['type']; onClose(): void }): ReactElement {
  const { clock } = useServices().device;
  const { t } = useLocalizer();
  const guardDoubleTap = useDoubleTapGuard();
  const [suggestedTime] = useState(() => toLocalTime(clock.getNow() + SUGGESTED_COUNTDOWN_MS, clock).time);
  const handleStart = (request: QuickTimerRequest): void => {
    onClose();
    guardDoubleTap(() => onStart(request));
  };

  if (type === 'until') {
    return (
      <DateTimeDialog
        mode="time"
        title={t('quickStart.until')}
        value={suggestedTime}
        confirmLabel={t('actions.start')}
        onConfirm={(time) => handleStart({ type, time })}
        onClose={onClose}
      />
    );
  }
  const Form = type === 'since' ? SinceTimerForm : DurationTimerForm;
  return (
    <Dialog title={t(type === 'since' ? 'quickStart.since' : 'quickStart.otherDuration')} onClose={onClose}>
      <Form onStart={handleStart} onCancel={onClose} />
    </Dialog>
  );
}

export function QuickStart(): ReactElement {
  const { schedules } = useServices();
  const { t } = useLocalizer();
  const runAction = useAction();
  const [dialogType, setDialogType] = useState<QuickTimerRequest['type'] | null>(null);
  const startTimer = (request: QuickTimerRequest): Promise<void> =>
    runAction(() => schedules.startQuickTimer(request));

  return (
    <>
      <SectionHeading title={t('quickStart.title')} />
      <View style={layoutStyles.buttonRow}>
        {PRESET_DURATIONS_SEC.map((durationSec) => (
          <PresetButton key={durationSec} durationSec={durationSec} onStart={startTimer} />
        ))}
        <Button
          mode="tonal"
          text={t('quickStart.other')}
          label={t('quickStart.otherDuration')}
          onPress={() => setDialogType('duration')}
          style={styles.button}
        />
      </View>
      <View style={layoutStyles.buttonRow}>
        <Button
          mode="outlined"
          icon="clock-end"
          label={t('quickStart.until')}
          onPress={() => setDialogType('until')}
          style={styles.button}
        />
        <Button
          mode="outlined"
          icon="clock-start"
          label={t('quickStart.since')}
          onPress={() => setDialogType('since')}
          style={styles.button}
        />
      </View>
      {dialogType && (
        <QuickTimerDialog type={dialogType} onStart={startTimer} onClose={() => setDialogType(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
