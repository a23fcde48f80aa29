import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyView } from '../../components/states/EmptyView';

export function NoChecksState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyView
      illustration="pots"
      title="No checks planned"
      message="Plan a check and it shows here when it’s time to trim, turn or unload."
      action={{
        label: 'Add a check',
        icon: Plus,
        onPress: () => navigation.navigate('CheckEditor'),
      }}
    />
  );
}
