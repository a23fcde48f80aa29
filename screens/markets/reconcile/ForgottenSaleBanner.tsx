import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/display/Banner';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useMoneyFormatter, useStages } from '../../../contexts/StudioSetupContext';
import { findForgottenSaleCandidates } from '../../../domain/reconciliation';
import { useRecordSaleMutation } from '../../../hooks/markets/useSaleMutations';
import type { UnsoldStock } from '../../../services/markets/stockQueries';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { useAnnounceSale } from '../useAnnounceSale';

interface ForgottenSaleBannerProps {
  eventId: string;
  stock: UnsoldStock;
  method: 'cash' | 'card';
  differenceAmount: number | null;
}

/** Offers to record the sale of an unsold piece whose price equals a surplus. */
export function ForgottenSaleBanner(props: ForgottenSaleBannerProps): ReactNode {
  const { eventId, stock, method, differenceAmount } = props;
  const platform = usePlatform();
  const { formatAmount } = useMoneyFormatter();
  const showSheet = useShowSheet();
  const announceSale = useAnnounceSale();
  const recordSale = useRecordSaleMutation();
  const [basketId, setBasketId] = useState(() => platform.createId());
  const failedStageIds = useStages().flatMap(stage => (stage.kind === 'failed' ? stage.id : []));
  const intactGroups = [...stock.pending, ...stock.returned].filter(
    group => !failedStageIds.includes(group.stageId),
  );
  const candidates = findForgottenSaleCandidates(differenceAmount, intactGroups);
  if (differenceAmount === null || candidates.length === 0) return null;
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;

  async function pickCandidate(): Promise<PieceGroup | undefined> {
    const options = candidates.map(group => ({
      value: group.id,
      label: group.name,
      detail: describePieceGroup(group),
      leading: <PiecePhoto piece={group} />,
    }));
    const groupId = await showSheet<string>(close => (
      <PickerSheet title="Which one sold?" options={options} onSelect={close} />
    ));
    return candidates.find(group => group.id === groupId);
  }

  async function recordForgottenSale(price: number): Promise<void> {
    const group = onlyCandidate ?? (await pickCandidate());
    if (!group) return;
    const items = [{ pieceId: group.id, description: group.name, price }];
    recordSale.mutate(
      { basketId, eventId, items, method },
      {
        onSuccess: sale => {
          setBasketId(platform.createId());
          if (sale) announceSale(sale);
        },
      },
    );
  }

  const subject = onlyCandidate?.name ?? 'several unsold pieces';
  return (
    <Banner
      icon={Lightbulb}
      title="Forgot a sale?"
      message={`The extra ${formatAmount(differenceAmount)} is the price of ${subject}.`}
      action={{
        label: onlyCandidate ? `Record it as a ${method} sale` : 'Choose the one that sold',
        onPress: () => void recordForgottenSale(differenceAmount),
      }}
    />
  );
}
