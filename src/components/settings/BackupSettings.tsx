import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useAppContext } from '@/contexts/appContext';
import { useExclusiveAction } from '@/hooks/useAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { toLocalTime } from '@/scheduling/localTime';
import type { OpenedBackup } from '@/services/backup/backupService';

import { Text } from '../controls/Text';
import { Dialog, DialogActions, DialogContent } from '../dialogs/Dialog';
import { SectionHeading } from '../layouts/Heading';
import { ListRow, RowGroup, SwitchRow, TextRow } from '../lists/ListRow';

function RestoreDialog({ backup, onClose }: { backup: OpenedBackup; onClose(): void }): ReactElement {
  const { services, overlays } = useAppContext();
  const { t, formatter } = useLocalizer();
  const [runAction, isPending] = useExclusiveAction();
  const [withSettings, setWithSettings] = useState(false);
  const { createdAt, scheduleCount, newScheduleCount, soundCount, newSoundCount } = backup.summary;

  useEffect(() => () => void backup.close(), [backup]);

  const restoreBackup = async (): Promise<void> => {
    await backup.restore({ withSettings });
    // The restored settings can have changed the language.
    overlays.showMessage(services.localization.getLocalizer().t('backup.restored'));
    onClose();
  };

  return (
    <Dialog title={t('backup.restoreTitle')} onClose={() => runAction(onClose)}>
      <DialogContent>
        <Text color="onSurfaceVariant">
          {t('backup.createdOn', {
            date: formatter.formatDate(toLocalTime(createdAt, services.device.clock).date, 'fullDate'),
          })}
        </Text>
        <RowGroup>
          <TextRow
            icon="calendar-clock"
            title={t('backup.schedules', { total: scheduleCount, added: newScheduleCount })}
          />
          <TextRow
            icon="music-note"
            title={t('backup.sounds', { total: soundCount, added: newSoundCount })}
          />
          <SwitchRow
            icon="cog-outline"
            title={t('backup.restoreSettings')}
            isOn={withSettings}
            onChange={setWithSettings}
          />
        </RowGroup>
        {isPending && <ActivityIndicator aria-label={t('backup.working')} />}
      </DialogContent>
      <DialogActions
        confirmLabel={t('backup.confirmRestore')}
        disabled={isPending}
        onConfirm={() => runAction(restoreBackup)}
        onCancel={() => runAction(onClose)}
      />
    </Dialog>
  );
}

export function BackupSettings(): ReactElement {
  const { services, overlays } = useAppContext();
  const { t, formatter } = useLocalizer();
  const [runExport, isExporting] = useExclusiveAction();
  const [runOpen, isOpening] = useExclusiveAction();
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  const spinner = <ActivityIndicator aria-hidden />;

  const exportBackup = async (): Promise<void> => {
    const { missingSoundNames } = await services.backup.exportBackup();
    if (missingSoundNames.length === 0) return;
    overlays.showMessage(
      t('backup.exportedWithoutSounds', { names: formatter.formatShortList(missingSoundNames) }),
      'warning',
    );
  };

  return (
    <>
      <SectionHeading title={t('backup.section')} />
      <RowGroup>
        <ListRow
          icon="export-variant"
          title={t('backup.export')}
          description={t(isExporting ? 'backup.working' : 'backup.exportDescription')}
          trailing={isExporting ? spinner : undefined}
          onPress={() => runExport(exportBackup)}
        />
        <ListRow
          icon="backup-restore"
          title={t('backup.restore')}
          description={t(isOpening ? 'backup.working' : 'backup.restoreDescription')}
          trailing={isOpening ? spinner : undefined}
          onPress={() => runOpen(async () => setBackup(await services.backup.openBackup()))}
        />
      </RowGroup>
      {backup && <RestoreDialog backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
