import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppContext } from '@/contexts/appContext';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Preview } from '@/hooks/usePreview';
import type { ListedSound } from '@/hooks/useSounds';
import { formatStopwatch, joinDetails } from '@/i18n/formatter';
import { SECOND_MS } from '@/scheduling/localTime';
import { findSchedulesUsingSound } from '@/services/sounds/soundUsage';
import { usePalette } from '@/theme/theme';

import { IconButton } from '../controls/Button';
import { IconCircle } from '../controls/Icon';
import { Dialog, DialogActions, DialogContent } from '../dialogs/Dialog';
import { MenuButton } from '../dialogs/MenuButton';
import { TextField } from '../forms/TextField';
import { Card } from '../layouts/Card';
import { rowStyles, TextRow } from '../lists/ListRow';
import { useSoundNameForm } from './useSoundNameForm';

function RenameForm({ sound, onClose }: { sound: ListedSound; onClose(): void }): ReactElement {
  const { services, screenReader } = useAppContext();
  const { t } = useLocalizer();
  const { nameField, submitForm } = useSoundNameForm(sound.name, async (name) => {
    await services.sounds.renameSound(sound.id, name);
    screenReader.announceText(t('status.saved', { name }));
    onClose();
  });
  return (
    <>
      <DialogContent>
        <TextField {...nameField} label={t('fields.name')} />
      </DialogContent>
      <DialogActions confirmLabel={t('actions.save')} onConfirm={submitForm} onCancel={onClose} />
    </>
  );
}

function SoundMenu({ sound, scheduleNames }: { sound: ListedSound; scheduleNames: string[] }): ReactElement {
  const { services, overlays } = useAppContext();
  const { t, formatter } = useLocalizer();
  const runAction = useAction();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = (): void => setIsRenaming(false);
  const { name } = sound;

  const deleteSound = async (): Promise<void> => {
    if (scheduleNames.length > 0) {
      const message = t('sounds.usedBy', { names: formatter.formatList(scheduleNames) });
      await overlays.requestConfirmation({
        title: t('sounds.inUseTitle'),
        message,
        confirmLabel: t('actions.ok'),
        cancelLabel: null,
      });
      return;
    }
    const confirmation = {
      title: t('sounds.deleteTitle', { name }),
      message: t('sounds.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    };
    if (!(await overlays.requestConfirmation(confirmation))) return;
    await services.sounds.deleteSound(sound.id);
    overlays.showMessage(t('status.deleted', { name }));
  };

  return (
    <>
      <MenuButton
        label={t('actions.optionsFor', { name })}
        title={name}
        commands={[
          { icon: 'pencil-outline', label: t('actions.rename'), onPress: () => setIsRenaming(true) },
          {
            icon: 'trash-can-outline',
            label: t('actions.delete'),
            isDestructive: true,
            onPress: () => runAction(deleteSound),
          },
        ]}
      />
      {isRenaming && (
        <Dialog title={t('sounds.renameTitle')} onClose={closeDialog}>
          <RenameForm sound={sound} onClose={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

interface SoundCardProps extends Pick<Preview, 'startPreview'> {
  sound: ListedSound;
  isPlaying: boolean;
  isMissing: boolean;
}

export const SoundCard = memo(function SoundCard({
  sound,
  isPlaying,
  isMissing,
  startPreview,
}: SoundCardProps): ReactElement {
  const { services } = useAppContext();
  const { t, formatter } = useLocalizer();
  const palette = usePalette();
  const { isStacked } = useLayout();
  const scheduleNames = useStore(
    services.stores.schedules.state,
    useShallow((schedules) => findSchedulesUsingSound(sound.id, schedules).map((schedule) => schedule.name)),
  );
  const usage =
    scheduleNames.length > 0 && t('sounds.usedBy', { names: formatter.formatShortList(scheduleNames) });
  const durationSec = Math.max(Math.round(sound.durationMs / SECOND_MS), 1);
  const states = [isMissing && t('sounds.missing'), isPlaying && t('sounds.playing')];
  const { name } = sound;

  const togglePlayback = (): void => {
    if (isPlaying) services.audio.stopPreview();
    else void startPreview(sound.id, () => services.audio.previewSound(sound.id));
  };

  const textRow = (
    <TextRow
      title={name}
      description={joinDetails([...states, formatStopwatch(durationSec), usage])}
      label={joinDetails([name, ...states, formatter.formatDuration(durationSec, 'words'), usage], 'words')}
    />
  );

  return (
    <Card
      isActive={isPlaying}
      style={[rowStyles.rowWithButton, isStacked ? styles.stackedCard : styles.card]}
    >
      {isStacked && <View style={styles.stackedText}>{textRow}</View>}
      {isMissing ? (
        <IconCircle
          name="file-alert-outline"
          color={palette.onErrorContainer}
          backgroundColor={palette.errorContainer}
        />
      ) : (
        <IconButton
          mode={isPlaying ? 'filled' : 'tonal'}
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'sounds.stop' : 'sounds.play', { name })}
          onPress={togglePlayback}
        />
      )}
      {!isStacked && textRow}
      {(sound.kind === 'record' || sound.kind === 'imported') && (
        <SoundMenu sound={sound} scheduleNames={scheduleNames} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 72, paddingLeft: 12 },
  stackedCard: { flexWrap: 'wrap', justifyContent: 'space-between', paddingLeft: 12, paddingBottom: 12 },
  stackedText: { width: '100%', marginLeft: -12, marginRight: 12 },
});
