import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/display/Card';
import { ListRow } from '../../../components/display/ListRow';
import { ThemedText } from '../../../components/display/ThemedText';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { useLoadGroupsQuery } from '../../../hooks/firings/useFiringQueries';
import { usePickValue } from '../../../hooks/usePickValue';
import { AddAllButton, type LoadProps } from './AddAllButton';
import { LoadPickerSheet } from './LoadPickerSheet';

const MAX_THUMBNAILS = 9;

interface LoadFieldProps extends LoadProps {
  /** The pieces of an unloaded firing can be taken out, but no others are offered. */
  isUnloaded: boolean;
  savedPieceIds: string[];
}

export function LoadField({ savedPieceIds, ...props }: LoadFieldProps): ReactNode {
  const { pieceIds, isUnloaded, onChange } = props;
  const pickValue = usePickValue();
  const groups = useLoadGroupsQuery(pieceIds).data ?? [];
  const hiddenCount = groups.slice(MAX_THUMBNAILS).flatMap(group => group.pieceIds).length;

  function getHint(): string {
    if (isUnloaded) return 'Take out any that weren’t in this firing';
    return pieceIds.length === 0
      ? 'From dry, bisqued and glazed work'
      : 'Add more, or take some out';
  }

  function choosePieces(): void {
    pickValue<string[]>(
      close => (
        <LoadPickerSheet
          {...props}
          includedIds={[...savedPieceIds, ...pieceIds]}
          onChange={close}
        />
      ),
      onChange,
    );
  }

  return (
    <FieldFrame label="Pieces">
      <View className="gap-2.5">
        <Card className="px-4">
          <ListRow
            title={
              pieceIds.length === 0 ? 'Choose pieces' : pluralize('piece', pieceIds.length, true)
            }
            subtitle={getHint()}
            onPress={choosePieces}
          />
          {groups.length > 0 && (
            <View aria-hidden className="flex-row flex-wrap gap-2 pb-4">
              {groups.slice(0, MAX_THUMBNAILS).map(group => (
                <PiecePhoto key={group.id} piece={group} className="h-14 w-14 rounded-xl">
                  {group.pieceIds.length > 1 && (
                    <View className="absolute bottom-1 right-1 rounded-full bg-surface px-1.5">
                      <ThemedText
                        variant="overline"
                        className="normal-case"
                        maxFontSizeMultiplier={1.3}
                      >
                        ×{group.pieceIds.length}
                      </ThemedText>
                    </View>
                  )}
                </PiecePhoto>
              ))}
              {hiddenCount > 0 && (
                <View className="h-14 min-w-14 items-center justify-center rounded-xl bg-surfaceMuted px-1">
                  <ThemedText variant="captionStrong" color="textMuted">
                    +{hiddenCount}
                  </ThemedText>
                </View>
              )}
            </View>
          )}
        </Card>
        {!isUnloaded && <AddAllButton {...props} />}
      </View>
    </FieldFrame>
  );
}
