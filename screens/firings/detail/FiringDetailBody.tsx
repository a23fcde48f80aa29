import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { GroupedList } from '../../../components/display/GroupedList';
import { ThemedText } from '../../../components/display/ThemedText';
import { TilesSection } from '../../../components/glazes/TilesSection';
import { BottomBar } from '../../../components/layout/BottomBar';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { countOutcomes, FIRING_OUTCOMES, splitGroupsByResult } from '../../../domain/firings';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { FiringDetail } from '../../../services/firings/firingDetail';
import { ConeWarningBanner } from '../ConeWarningBanner';
import { LoadRow } from '../LoadRow';
import { OutcomeTotals } from '../OutcomeTotals';
import { FiringFactsCard } from './FiringFactsCard';

export function FiringDetailBody({ detail }: { detail: FiringDetail }): ReactNode {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { firing, warnings } = detail;
  const firingId = firing.id;
  const isUnloaded = firing.unloadedAt !== null;
  const hasPieces = firing.pieceCount > 0;
  // Losses and refires come first.
  const groups = splitGroupsByResult(detail.groups, detail.results).sort(
    (first, second) =>
      FIRING_OUTCOMES.indexOf(second.outcome) - FIRING_OUTCOMES.indexOf(first.outcome),
  );

  return (
    <>
      <GroupedList
        items={groups}
        paddingBottom={isUnloaded ? bottomInset : undefined}
        header={
          <View className="gap-4 pt-1">
            <FiringFactsCard firing={firing} />
            <ConeWarningBanner warnings={warnings} />
            {isUnloaded && hasPieces && <OutcomeTotals counts={countOutcomes(groups)} />}
            <SectionHeading
              title={hasPieces ? pluralize('piece', firing.pieceCount, true) : 'Pieces'}
            />
          </View>
        }
        renderRow={group => (
          <LoadRow
            group={group}
            showsOutcome={isUnloaded}
            showsStage
            onPress={() => navigation.navigate('PieceDetail', { pieceId: group.id })}
          />
        )}
        emptyState={<ThemedText color="textMuted">No pieces in this firing.</ThemedText>}
        footer={
          <View className="pt-4">
            <TilesSection owner={{ firingId }} emptyMessage="No test tiles in this firing." />
          </View>
        }
      />
      {!isUnloaded && (
        <BottomBar>
          {hasPieces ? (
            <Button
              icon={PackageOpen}
              label="Unload the kiln"
              onPress={() => navigation.navigate('Unload', { firingId })}
            />
          ) : (
            <Button
              icon={Plus}
              label="Add pieces"
              onPress={() => navigation.navigate('FiringEditor', { firingId })}
            />
          )}
        </BottomBar>
      )}
    </>
  );
}
