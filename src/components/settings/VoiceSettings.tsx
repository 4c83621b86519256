import { type ReactElement, use, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { ScrollContext } from '@/contexts/scrollContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSetting } from '@/hooks/useSetting';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/models/limits';
import { getVoiceProblem, matchesRegion, selectVoice } from '@/services/audio/voices';
import type { SpeechEngine } from '@/services/device';

import { Banner } from '../banners/Banner';
import { VoiceBanner } from '../banners/VoiceBanner';
import { Button } from '../controls/Button';
import { Stepper } from '../controls/Stepper';
import { SectionHeading } from '../layouts/Heading';
import { layoutStyles } from '../layouts/layoutStyles';
import { RowGroup } from '../lists/ListRow';
import { LANGUAGE_OPTIONS, OptionSetting, SwitchSetting } from './SettingRows';

const STEPS_PER_RATE_UNIT = 10;

/** Lists the engines again on return to the app, where the user may have installed one. */
function useEngines(): SpeechEngine[] {
  const { speaker, lifecycle } = useServices().device;
  const [engines, setEngines] = useState<SpeechEngine[]>([]);
  useEffect(() => {
    const loadEngines = (isForeground: boolean): void => {
      // The voice banner reports an engine failure.
      if (isForeground) speaker.getEngines().then(setEngines, () => undefined);
    };
    loadEngines(true);
    return lifecycle.subscribe(loadEngines);
  }, [speaker, lifecycle]);
  return engines;
}

function RateSetting(): ReactElement {
  const { t, formatter } = useLocalizer();
  const [rate, saveRate] = useSetting('rate');
  return (
    <Stepper
      icon="speedometer"
      label={t('settings.rate')}
      value={Math.round(rate * STEPS_PER_RATE_UNIT)}
      valueText={`${formatter.formatDecimal(rate)}×`}
      minimum={MIN_SPEECH_RATE * STEPS_PER_RATE_UNIT}
      maximum={MAX_SPEECH_RATE * STEPS_PER_RATE_UNIT}
      onChange={(step) => saveRate(step / STEPS_PER_RATE_UNIT)}
    />
  );
}

export function VoiceSettings(): ReactElement {
  const { voices, audio, device } = useServices();
  const scrollToView = use(ScrollContext);
  const headerRef = useRef<View>(null);
  const { t, formatter } = useLocalizer();
  const [language] = useSetting('language');
  const [voiceId] = useSetting('voiceId');
  const engines = useEngines();
  const usableVoices = useStore(voices.state, (state) => state.usableVoices) ?? [];
  const voice = selectVoice(usableVoices, voiceId);

  const testVoice = async (): Promise<void> => {
    voices.invalidateList();
    await audio.testVoice();
    if (getVoiceProblem(voices.state.getState()) && headerRef.current) scrollToView?.(headerRef.current);
  };

  return (
    <>
      <View ref={headerRef} collapsable={false} style={layoutStyles.column}>
        <VoiceBanner />
        {voice && !matchesRegion(voice, language) && (
          <Banner infoIcon="information-outline" message={t('settings.otherRegionVoice')} />
        )}
        <SectionHeading title={t('settings.voiceSection')} />
      </View>
      <RowGroup>
        <OptionSetting
          name="language"
          icon="translate"
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
        />
        {engines.length > 0 && (
          <OptionSetting
            name="engineId"
            icon="cog-play-outline"
            label={t('settings.engine')}
            options={[
              { value: '', label: t('settings.defaultEngine') },
              ...engines.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )}
        <OptionSetting
          name="voiceId"
          icon="account-voice"
          label={t('settings.voice')}
          options={[
            { value: '', label: t('settings.automaticVoice') },
            ...usableVoices.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
        <RateSetting />
        <SwitchSetting
          name="hour24"
          icon="hours-24"
          label={t('settings.hour24')}
          description={formatter.formatTime('15:30')}
        />
        <SwitchSetting
          name="speakSeconds"
          icon="timer-outline"
          label={t('settings.speakSeconds')}
          description={t('settings.speakSecondsDescription')}
        />
        <SwitchSetting
          name="vibrate"
          icon="vibrate"
          label={t('settings.vibrate')}
          description={t('settings.vibrateDescription')}
        />
        {device.capabilities.hasAudioStreams && (
          <OptionSetting
            name="stream"
            icon="volume-high"
            label={t('settings.stream')}
            options={(['media', 'alarm'] as const).map((value) => ({
              value,
              label: t(`settings.streams.${value}`),
            }))}
          />
        )}
      </RowGroup>
      <Button icon="play" label={t('settings.testVoice')} onPress={testVoice} />
    </>
  );
}
