import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useFiringsQuery } from '../../hooks/firings/useFiringQueries';
import { GUTTER } from '../../theme/layout';
import { Button } from '../controls/Button';
import { CheckMark } from '../display/CheckMark';
import { GroupedRow } from '../display/GroupedRow';
import { Sheet } from '../sheets/Sheet';
import { EmptyState } from '../states/EmptyState';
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
          <FlashList
            data={firings}
            keyExtractor={firing => firing.id}
            onEndReached={query.loadNextPage}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}
            ListEmptyComponent={
              <EmptyState
                illustration="kiln"
                title="No firings yet"
                message="Firings you record are listed here."
              />
            }
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === firings.length - 1}>
                <FiringListRow
                  firing={item}
                  role="radio"
                  isChecked={item.id === selectedId}
                  trailing={item.id === selectedId ? <CheckMark isChecked /> : null}
                  onPress={() => onSelect(item.id)}
                />
              </GroupedRow>
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
