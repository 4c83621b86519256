import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banners/Banner';
import { Button, RoundButton } from '@/components/controls/Button';
import { FormActions } from '@/components/forms/FormActions';
import { TextField } from '@/components/forms/TextField';
import { EmptyState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { ScrollContent } from '@/components/layouts/ScrollContent';
import { layoutStyles } from '@/components/layouts/layoutStyles';
import { RecordingMeter } from '@/components/sounds/RecordingMeter';
import { useSoundNameForm } from '@/components/sounds/useSoundNameForm';
import { useAppContext, useServices } from '@/contexts/appContext';
import { useAction, useExclusiveAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePreview } from '@/hooks/usePreview';
import { useRecordingSession } from '@/hooks/useRecordingSession';
import type { StackScreenProps } from '@/navigation/routes';

function MicrophoneDenial(): ReactElement {
  const { systemSettings } = useServices().device;
  const { t } = useLocalizer();
  const [runAction] = useExclusiveAction();
  return (
    <EmptyState fillsScreen icon="microphone-off" title={t('recorder.microphoneDenied')}>
      <Button
        label={t('actions.openSettings')}
        onPress={() => runAction(() => systemSettings.openPage('app'))}
      />
    </EmptyState>
  );
}

export function RecorderScreen({ route, navigation }: StackScreenProps<'Recorder'>): ReactElement {
  const { target } = route.params;
  const { services, overlays } = useAppContext();
  const { t } = useLocalizer();
  const runAction = useAction();
  const goBack = useGoBack();
  const guardDoubleTap = useDoubleTapGuard();
  const { playingId, startPreview } = usePreview();
  const session = useRecordingSession();
  const { status, startedAt, recording } = useStore(session.state);
  const isRecording = status === 'recording';
  const isRecorded = status === 'recorded';
  const hasForm = status !== 'denied' || recording !== null;
  const releaseGuard = useDiscardGuard(isRecording || recording !== null);
  const [recordingCount] = useState(
    () => services.stores.sounds.getValue().filter(({ kind }) => kind === 'record').length,
  );

  const { nameField, isSubmitting, submitForm } = useSoundNameForm(
    t('recorder.defaultName', { number: recordingCount + 1 }),
    async (name) => {
      const sound = await session.save(name);
      releaseGuard();
      overlays.showMessage(t('status.saved', { name }));
      if (target) {
        navigation.popTo('PeriodEditor', {
          draft: target.draft,
          recording: { fieldName: target.fieldName, soundId: sound.id },
        });
      } else goBack();
    },
  );
  const toggleRecording = (): void =>
    guardDoubleTap(() => runAction(() => (isRecording ? session.stop() : session.start())));
  const togglePlayback = (): void => {
    if (playingId) services.audio.stopPreview();
    else if (recording) {
      void startPreview(recording.uri, () => services.audio.previewFile(recording.uri, recording.durationMs));
    }
  };

  return (
    <Screen title={t('recorder.title')} leading="back">
      <ScrollContent footer={hasForm && <FormActions isSaving={isSubmitting} onSave={submitForm} />}>
        {hasForm && <TextField {...nameField} label={t('fields.name')} />}
        {status === 'failed' && <Banner message={t('errors.recordingFailed')} />}
        {status === 'denied' ? (
          <MicrophoneDenial />
        ) : (
          <>
            <RecordingMeter startedAt={startedAt} recordedDurationMs={recording?.durationMs} />
            <View style={layoutStyles.roundButtonRow}>
              <RoundButton
                icon="restore"
                label={t('recorder.redo')}
                disabled={!isRecorded}
                onPress={toggleRecording}
              />
              <RoundButton
                isPrimary
                icon={isRecording ? 'stop' : 'microphone'}
                label={t(isRecording ? 'actions.stop' : 'sounds.record')}
                disabled={isRecorded}
                onPress={toggleRecording}
              />
              <RoundButton
                icon={playingId ? 'stop' : 'play'}
                label={t(playingId ? 'actions.stop' : 'actions.play')}
                disabled={!recording || isRecording}
                onPress={togglePlayback}
              />
            </View>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
