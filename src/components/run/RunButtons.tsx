import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppContext } from '@/contexts/appContext';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { canExtendPeriod } from '@/scheduling/runTransitions';
import { getNextPosition } from '@/scheduling/timeline';

import { Button, RoundButton } from '../controls/Button';
import { layoutStyles } from '../layouts/layoutStyles';
import { describePosition } from './runText';

export function RunButtons({ run, schedule }: ActiveRun): ReactElement {
  const { services, screenReader } = useAppContext();
  const { controls, audio } = services;
  const localizer = useLocalizer();
  const { t, formatter } = localizer;
  const goBack = useGoBack();
  const guardDoubleTap = useDoubleTapGuard();
  const isPaused = run.state === 'paused';

  const handleExtend = (): void => {
    controls.extendPeriod(schedule.id);
    screenReader.announceText(t('status.minuteAdded'));
  };
  const handleSkip = (): void => {
    const position = getNextPosition(run, schedule);
    controls.skipPeriod(schedule.id);
    if (position) {
      screenReader.announceText(
        describePosition({ run: { ...run, ...position }, schedule }, localizer, 'words'),
      );
    }
  };
  const handleStop = (): void => {
    controls.stopRun(schedule.id);
    goBack();
  };

  return (
    <>
      {schedule.kind === 'manual' && (
        <View style={layoutStyles.roundButtonRow}>
          <RoundButton
            icon="plus"
            text={formatter.formatDuration(60)}
            label={t('run.addMinute')}
            disabled={!canExtendPeriod(run, schedule)}
            onPress={handleExtend}
          />
          <RoundButton
            isPrimary
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'actions.resume' : 'actions.pause')}
            onPress={() => (isPaused ? controls.resumeRun(schedule.id) : controls.pauseRun(schedule.id))}
          />
          <RoundButton icon="skip-next" label={t('run.skip')} onPress={() => guardDoubleTap(handleSkip)} />
        </View>
      )}
      <View style={layoutStyles.buttonRow}>
        <Button
          mode={schedule.kind === 'manual' ? 'tonal' : 'filled'}
          icon="account-voice"
          label={t('run.speakStatus')}
          onPress={() => audio.speakStatus(schedule.id)}
          style={layoutStyles.grow}
        />
        <Button
          mode="outlined"
          color="error"
          icon="stop"
          label={t('actions.stop')}
          onPress={handleStop}
          style={layoutStyles.grow}
        />
      </View>
    </>
  );
}
