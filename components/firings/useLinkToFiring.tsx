import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useShowSheet } from '../../contexts/SheetContext';
import { useShowToast } from '../../contexts/ToastContext';
import {
  useLinkPieceMutation,
  useUnlinkPieceMutation,
} from '../../hooks/firings/useFiringMutations';
import type { FiringLink } from '../../services/firings/firingCommands';
import { Button } from '../controls/Button';
import { describeConeWarning } from './describeConeWarning';
import { FiringSheet } from './FiringSheet';

/** Returns a function that asks for a firing, saved or new, and adds the piece to it. */
export function useLinkToFiring(): (pieceId: string) => void {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const linkPiece = useLinkPieceMutation();
  const unlinkPiece = useUnlinkPieceMutation();

  function saveLink(link: FiringLink): void {
    linkPiece.mutate(link, {
      onSuccess: warnings =>
        showToast({
          message: ['Added to the firing.', ...warnings.map(describeConeWarning)].join(' '),
          isError: warnings.length > 0,
          action: { label: 'Undo', onPress: () => unlinkPiece.mutate(link) },
        }),
    });
  }

  async function chooseFiring(pieceId: string): Promise<void> {
    const firingId = await showSheet<string | null>(close => (
      <FiringSheet
        onSelect={close}
        footer={
          <Button variant="secondary" icon={Plus} label="New firing" onPress={() => close(null)} />
        }
      />
    ));
    if (firingId === null) navigation.navigate('FiringEditor', { pieceIds: [pieceId] });
    else if (firingId !== undefined) saveLink({ firingId, pieceId });
  }

  return pieceId => void chooseFiring(pieceId);
}
