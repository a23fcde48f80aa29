import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { RecoveryCopy, RecoveryReason } from '../../services/recovery/recoveryFiles';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import type { Tone } from '../display/tones';
import { useBackupFormatter } from './useBackupFormatter';

export const RECOVERY_REASONS: Record<
  RecoveryReason,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  auto: { label: 'Daily copy', icon: CalendarClock, tone: 'neutral' },
  'pre-restore': { label: 'Before a restore', icon: ShieldCheck, tone: 'info' },
  manual: { label: 'Made by you', icon: Bookmark, tone: 'primary' },
};

interface RecoveryCopyRowProps {
  copy: RecoveryCopy;
  onPress: () => void;
}

export function RecoveryCopyRow({ copy, onPress }: RecoveryCopyRowProps): ReactNode {
  const { formatMoment, formatSize } = useBackupFormatter();
  const { label, icon, tone } = RECOVERY_REASONS[copy.reason];
  return (
    <ListRow
      title={formatMoment(copy.createdAt)}
      subtitle={joinDetails([label, formatSize(copy.sizeBytes)])}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={onPress}
    />
  );
}
