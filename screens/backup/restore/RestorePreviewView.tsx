import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { RECOVERY_REASONS } from '../../../components/backup/RecoveryCopyRow';
import { useBackupFormatter } from '../../../components/backup/useBackupFormatter';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/display/Banner';
import { IconTile } from '../../../components/display/IconTile';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useDateFormatter } from '../../../contexts/TodayContext';
import type { RestorePreview, RestoreRequest } from '../../../services/restore/restoreStudio';
import { joinDetails } from '../../../utils/text';
import { describeMissingPhotos } from '../describeMissingPhotos';
import { CountsTable } from './CountsTable';

interface RestorePreviewViewProps {
  request: RestoreRequest;
  preview: RestorePreview;
  onConfirm: () => void;
}

export function RestorePreviewView(props: RestorePreviewViewProps): ReactNode {
  const { request, preview, onConfirm } = props;
  const { createdAt, counts, currentCounts, missingPhotoCount } = preview;
  const confirm = useConfirm();
  const { formatDate, formatLongDate, formatTime } = useDateFormatter();
  const { formatAge, formatSize } = useBackupFormatter();
  const reason = request.kind === 'recoveryCopy' ? RECOVERY_REASONS[request.copy.reason] : null;

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Replace your studio?',
      message: `Your records will go back to how they were on ${formatDate(createdAt)} at ${formatTime(createdAt)}.`,
      confirmLabel: 'Restore',
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <>
      <ScreenBody>
        <RowGroup>
          <ListRow
            title={`${formatLongDate(createdAt)}, ${formatTime(createdAt)}`}
            subtitle={joinDetails([
              reason?.label ?? `Made ${formatAge(createdAt)}`,
              formatSize(preview.sizeBytes),
            ])}
            leading={<IconTile icon={reason?.icon ?? Archive} tone={reason?.tone} />}
          />
        </RowGroup>
        <CountsTable
          heading={reason ? 'Copy' : 'Backup'}
          counts={counts}
          currentCounts={currentCounts}
        />
        {missingPhotoCount > 0 && (
          <Banner
            tone="warning"
            title={describeMissingPhotos(missingPhotoCount)}
            message="The loss happened before this backup was made. Everything else is here."
          />
        )}
        <Banner
          icon={ShieldCheck}
          message={
            currentCounts
              ? 'This replaces what is on this phone. A recovery copy is made first, so you can come back.'
              : 'The records that couldn’t be opened are set aside as a recovery copy, not deleted.'
          }
        />
      </ScreenBody>
      <BottomBar>
        <Button
          label={reason ? 'Restore this copy' : 'Restore this backup'}
          onPress={() => void confirmRestore()}
        />
      </BottomBar>
    </>
  );
}
