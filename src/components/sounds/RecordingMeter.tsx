import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useServices } from '@/contexts/appContext';
import { useClockValue } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatStopwatch, joinDetails } from '@/i18n/formatter';
import { MAX_RECORDING_MS } from '@/models/limits';
import { SECOND_MS } from '@/scheduling/localTime';
import { usePalette } from '@/theme/theme';

import { Icon } from '../controls/Icon';
import { Numeral } from '../controls/Numeral';
import { Text } from '../controls/Text';

const MAX_RECORDING_SEC = MAX_RECORDING_MS / SECOND_MS;
const LEVEL_INTERVAL_MS = 100;
const SILENT_LEVELS = new Array<number>(32).fill(0);
const STATE_ICONS = { ready: 'microphone', recording: 'record', recorded: 'check' } as const;

function LevelMeter({ isRecording }: { isRecording: boolean }): ReactElement {
  const { clock, recorder } = useServices().device;
  const palette = usePalette();
  const { isShort } = useLayout();
  const [levels, setLevels] = useState(SILENT_LEVELS);

  useEffect(() => {
    if (!isRecording) return undefined;
    return clock.startTimeout(() => setLevels([...levels.slice(1), recorder.getLevel()]), LEVEL_INTERVAL_MS);
  }, [clock, recorder, isRecording, levels]);

  return (
    <View aria-hidden style={[styles.meter, isShort && styles.shortMeter]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: `${level * 100}%`, backgroundColor: isRecording ? palette.primary : palette.outline },
          ]}
        />
      ))}
    </View>
  );
}

interface RecordingMeterProps {
  /** Null unless recording. */
  startedAt: number | null;
  recordedDurationMs: number | undefined;
}

/** The recorder's state, its duration and the live input level. */
export function RecordingMeter({ startedAt, recordedDurationMs }: RecordingMeterProps): ReactElement {
  const { t, formatter } = useLocalizer();
  const { contentWidth, isShort, isStacked } = useLayout();
  const palette = usePalette();
  const isRecording = startedAt !== null;
  const getDurationSec = (now: number): number =>
    Math.min(
      isRecording
        ? Math.floor((now - startedAt) / SECOND_MS)
        : Math.round((recordedDurationMs ?? 0) / SECOND_MS),
      MAX_RECORDING_SEC,
    );
  const durationSec = useClockValue(getDurationSec, isRecording ? SECOND_MS : null, startedAt ?? 0);
  const idleState = recordedDurationMs === undefined ? 'ready' : 'recorded';
  const state = isRecording ? 'recording' : idleState;
  const stateColor = isRecording ? 'onErrorContainer' : 'onPrimaryContainer';

  return (
    <>
      <View
        accessible
        role="group"
        aria-label={joinDetails(
          [t(`recorder.${state}`), formatter.formatDuration(durationSec, 'words')],
          'words',
        )}
        style={[styles.status, { marginTop: isShort ? 0 : 24 }]}
      >
        <View
          style={[
            styles.badge,
            { backgroundColor: isRecording ? palette.errorContainer : palette.primaryContainer },
          ]}
        >
          <Icon name={STATE_ICONS[state]} size={18} color={palette[stateColor]} />
          <Text variant="labelMedium" color={stateColor}>
            {t(`recorder.${state}`)}
          </Text>
        </View>
        <Numeral digits={formatStopwatch(durationSec)} fontSize={84} maxWidth={contentWidth - 32} />
        <Text color="onSurfaceVariant">
          {t('recorder.limit', { duration: formatStopwatch(MAX_RECORDING_SEC) })}
        </Text>
      </View>
      {/* With large text, the graphics would push Record out of view. */}
      {!isStacked && (
        <>
          <LevelMeter isRecording={isRecording} />
          <View aria-hidden style={styles.progress}>
            <ProgressBar
              animatedValue={durationSec / MAX_RECORDING_SEC}
              style={[styles.progress, { backgroundColor: palette.outlineVariant }]}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 4 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
  },
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    height: 120,
    marginVertical: 8,
  },
  shortMeter: { height: 56, marginVertical: 0 },
  bar: { width: 5, minHeight: 5, borderRadius: 3 },
  progress: { height: 10, marginBottom: 16, borderRadius: 5 },
});
