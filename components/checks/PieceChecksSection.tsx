import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePieceChecksQuery } from '../../hooks/checks/useCheckQueries';
import { Banner } from '../display/Banner';
import { RowGroup } from '../display/RowGroup';
import { SectionHeading } from '../layout/SectionHeading';
import { CheckListRow } from './CheckListRow';

/** A piece's open checks. Renders nothing if it has none. */
export function PieceChecksSection({ pieceId }: { pieceId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: checks = [], error, refetch } = usePieceChecksQuery(pieceId);

  if (error) {
    return (
      <Banner
        tone="danger"
        message="This piece’s checks couldn’t be loaded."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  if (checks.length === 0) return null;

  return (
    <View>
      <SectionHeading
        title="Checks"
        action={{
          label: 'Add another',
          accessibilityLabel: 'Add another check',
          onPress: () => navigation.navigate('CheckEditor', { pieceId }),
        }}
      />
      <RowGroup>
        {checks.map(check => (
          <CheckListRow
            key={check.id}
            check={check}
            showsPiece={false}
            onPress={() => navigation.navigate('CheckEditor', { checkId: check.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
