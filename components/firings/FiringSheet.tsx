import type { ReactNode } from 'react';
import { useFiringsQuery } from '../../hooks/firings/useFiringQueries';
import { Button } from '../controls/Button';
import { CheckMark } from '../display/CheckMark';
import { GroupedList } from '../display/GroupedList';
import { Sheet } from '../sheets/Sheet';
import { EmptyView } from '../states/EmptyView';
import { QueryView } from '../states/QueryView';
import { FiringListRow } from './FiringListRow';

interface FiringSheetProps {
  selectedId?: string | null;
  onSelect: (firingId: string) => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  /** Replaces that button. */
  footer?: ReactNode;
}

/** Picks one firing, latest first. */
export function FiringSheet({
  selectedId,
  onSelect,
  onClear,
  footer,
}: FiringSheetProps): ReactNode {
  const query = useFiringsQuery();
  const clearButton = onClear && <Button variant="secondary" label="No firing" onPress={onClear} />;

  return (
    <Sheet title="Choose a firing" layout="list" footer={footer ?? clearButton}>
      <QueryView query={query}>
        {firings => (
          <GroupedList
            items={firings}
            onEndReached={query.loadNextPage}
            emptyState={
              <EmptyView
                illustration="kiln"
                title="No firings yet"
                message="Firings you record are listed here."
              />
            }
            renderRow={firing => (
              <FiringListRow
                firing={firing}
                role="radio"
                isChecked={firing.id === selectedId}
                trailing={firing.id === selectedId ? <CheckMark isChecked /> : null}
                onPress={() => onSelect(firing.id)}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
