import Amphora from 'lucide-react-native/icons/amphora';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  useShareInventoryCsvMutation,
  useShareSalesCsvMutation,
} from '../../hooks/exports/useExportMutations';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { RowGroup } from '../display/RowGroup';

export function CsvExportRows(): ReactNode {
  const shareInventory = useShareInventoryCsvMutation();
  const shareSales = useShareSalesCsvMutation();
  const isSharing = shareInventory.isPending || shareSales.isPending;

  return (
    <RowGroup>
      <ListRow
        title="Export inventory"
        subtitle="Every piece, as a CSV file"
        leading={<IconTile icon={Amphora} />}
        trailing={<ShareIndicator isBusy={shareInventory.isPending} />}
        isDisabled={isSharing}
        onPress={() => shareInventory.mutate()}
      />
      <ListRow
        title="Export sales"
        subtitle="Every sale, as a CSV file"
        leading={<IconTile icon={ReceiptText} />}
        trailing={<ShareIndicator isBusy={shareSales.isPending} />}
        isDisabled={isSharing}
        onPress={() => shareSales.mutate({})}
      />
    </RowGroup>
  );
}

function ShareIndicator({ isBusy }: { isBusy: boolean }): ReactNode {
  const colors = useThemeColors();
  if (isBusy) return <ActivityIndicator aria-hidden color={colors.primary} />;
  return <Icon icon={Share} color="textMuted" size={18} />;
}
