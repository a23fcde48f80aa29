import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../contexts/TodayContext';
import { describeFiring } from '../../domain/firings';
import type { FiringSummary } from '../../services/firings/listFirings';
import { joinDetails } from '../../utils/text';
import { ListRow, type ListRowProps } from '../display/ListRow';
import { FiringTypeTile } from './FiringTypeTile';
import { useFiringStatus } from './useFiringStatus';

interface FiringListRowProps extends Pick<
  ListRowProps,
  'onPress' | 'role' | 'isChecked' | 'trailing'
> {
  firing: FiringSummary;
}

export function FiringListRow({ firing, ...props }: FiringListRowProps): ReactNode {
  const { formatRelativeDay } = useDateFormatter();
  const status = useFiringStatus(firing);
  return (
    <ListRow
      {...props}
      title={describeFiring(firing)}
      subtitle={joinDetails([
        status,
        formatRelativeDay(firing.date),
        firing.pieceCount > 0 && pluralize('piece', firing.pieceCount, true),
        firing.failedCount > 0 && `${firing.failedCount} lost`,
      ])}
      subtitleColor={status ? 'info' : 'textMuted'}
      leading={<FiringTypeTile type={firing.type} />}
    />
  );
}
