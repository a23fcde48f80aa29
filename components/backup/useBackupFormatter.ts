import { usePlatform } from '../../contexts/PlatformContext';
import { useDateFormatter, useToday } from '../../contexts/TodayContext';
import { formatByteSize } from '../../utils/byteSize';
import { countDaysSince } from '../../utils/localDate';

interface BackupFormatter {
  /** `Yesterday, 6:12 PM`. */
  formatMoment: (instant: number) => string;
  /** `today`, `yesterday` or `12 days ago`. */
  formatAge: (instant: number) => string;
  formatSize: (sizeBytes: number) => string;
  formatCount: (count: number) => string;
}

export function useBackupFormatter(): BackupFormatter {
  const { languageTag } = usePlatform().locale;
  const { formatRelativeDay, formatTime } = useDateFormatter();
  const today = useToday();
  const formatCount = (count: number): string => count.toLocaleString(languageTag);

  return {
    formatMoment: instant => `${formatRelativeDay(instant)}, ${formatTime(instant)}`,
    formatAge(instant) {
      const dayCount = countDaysSince(instant, today);
      if (dayCount <= 0) return 'today';
      if (dayCount === 1) return 'yesterday';
      return `${formatCount(dayCount)} days ago`;
    },
    formatSize: sizeBytes => formatByteSize(sizeBytes, languageTag),
    formatCount,
  };
}
