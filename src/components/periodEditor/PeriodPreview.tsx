import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePreview } from '@/hooks/usePreview';
import { useSounds } from '@/hooks/useSounds';
import { getPreSoundLimitMs, periodSchema } from '@/models/period';
import { SECOND_MS } from '@/scheduling/localTime';
import { usePalette } from '@/theme/theme';

import { Button } from '../controls/Button';
import { Caption, Text } from '../controls/Text';
import { layoutStyles } from '../layouts/layoutStyles';
import { type PeriodFormProps, toPeriod } from './periodForm';

/** Shows and plays a sample announcement of the period as it is being edited. */
export function PeriodPreview({ form, draft }: PeriodFormProps): ReactElement {
  const { audio } = useServices();
  const { t, formatter } = useLocalizer();
  const palette = usePalette();
  const sounds = useSounds();
  const { playingId, startPreview } = usePreview();
  const typedPeriod = useWatch({
    control: form.control,
    compute: (values) => toPeriod(values, draft.period),
  });

  // While a number is invalid, the sample uses a valid one.
  const durationSec =
    periodSchema.shape.durationSec.safeParse(typedPeriod.durationSec).data ?? draft.period.durationSec;
  const period = {
    ...typedPeriod,
    durationSec,
    frequencySec: Math.min(typedPeriod.frequencySec || draft.period.frequencySec, durationSec),
  };
  const recordingName = sounds.find(({ id }) => id === period.recordId)?.name;
  const text =
    period.mode === 'record' ? recordingName : audio.getPreviewText(period, draft.scheduleName)?.trim();
  const preSoundLimitMs = getPreSoundLimitMs(period.frequencySec);
  const isPreSoundCut = sounds.some(
    ({ id, durationMs }) => id === period.preSoundId && durationMs > preSoundLimitMs,
  );

  const togglePlayback = (): void => {
    if (playingId) audio.stopPreview();
    else void startPreview(period.id, () => audio.previewPeriod(period, draft.scheduleName));
  };

  return (
    <>
      {isPreSoundCut && (
        <Caption>
          {t('periodEditor.preSoundCut', {
            duration: formatter.formatDuration(Math.floor(preSoundLimitMs / SECOND_MS), 'words'),
          })}
        </Caption>
      )}
      <View style={[styles.preview, { backgroundColor: palette.activeSurface }]}>
        {text ? <Text style={layoutStyles.grow}>{t('formats.quote', { text })}</Text> : null}
        <Button
          icon={playingId ? 'stop' : 'play'}
          label={t(playingId ? 'actions.stop' : 'periodEditor.preview')}
          disabled={!text}
          style={!text && layoutStyles.grow}
          onPress={togglePlayback}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 4,
    padding: 8,
    paddingLeft: 12,
    borderRadius: 8,
  },
});
