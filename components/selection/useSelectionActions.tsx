import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import Tag from 'lucide-react-native/icons/tag';
import pluralize from 'pluralize';
import { useConfirm } from '../../contexts/ConfirmationContext';
import { useShowSheet } from '../../contexts/SheetContext';
import { useShowToast } from '../../contexts/ToastContext';
import {
  useDeleteSelectionMutation,
  useGetSharedValuesMutation,
} from '../../hooks/selection/useSelectionMutations';
import type { SharedValues } from '../../services/selection/getSharedValues';
import { CatalogSheet } from '../catalog/CatalogSheet';
import { TagsSheet } from '../catalog/TagsSheet';
import { GlazeLayersSheet } from '../glazes/GlazeLayersSheet';
import { useMovePieces } from '../pieces/useMovePieces';
import { MenuSheet } from '../sheets/MenuSheet';
import { CoverPhotoSheet } from './CoverPhotoSheet';
import { SelectionPriceSheet } from './SelectionPriceSheet';
import { useEditPieces } from './useEditPieces';
import type { PieceSelection } from './usePieceSelection';

type SelectionActions = Record<
  'moveSelection' | 'glazeSelection' | 'editSelection' | 'deleteSelection',
  () => void
>;

/** An edit keeps the selection, so that another can follow. A move or a deletion ends it. */
export function useSelectionActions(selection: PieceSelection): SelectionActions {
  const pieceIds = [...selection.selectedIds];
  const pieces = pluralize('piece', pieceIds.length, true);
  const confirm = useConfirm();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const { chooseStage } = useMovePieces();
  const { saveEdit } = useEditPieces(pieceIds, 'toast');
  const getSharedValues = useGetSharedValuesMutation();
  const deletePieces = useDeleteSelectionMutation();

  async function moveSelection(): Promise<void> {
    if (await chooseStage(pieceIds)) selection.stop();
  }

  function editCatalogField(field: 'clayBodyId' | 'locationId'): void {
    void showSheet(close => (
      <CatalogSheet
        kind={field === 'clayBodyId' ? 'clayBodies' : 'locations'}
        onSelect={value => saveEdit({ field, value }, close)}
        onClear={() => saveEdit({ field, value: null }, close)}
      />
    ));
  }

  function editPrice(): void {
    void showSheet(close => <SelectionPriceSheet pieceIds={pieceIds} onSaved={close} />);
  }

  function editCoverPhoto(): void {
    void showSheet(close => <CoverPhotoSheet pieceIds={pieceIds} onSaved={close} />);
  }

  function editTags({ tagIds: sharedTagIds }: SharedValues): void {
    void showSheet(close => (
      <TagsSheet
        title={`Tags on ${pieces}`}
        initialTagIds={sharedTagIds}
        onDone={tagIds => {
          const removedTagIds = sharedTagIds.filter(id => !tagIds.includes(id));
          saveEdit({ field: 'pieceTags', addedTagIds: tagIds, removedTagIds }, close);
        }}
      />
    ));
  }

  function editGlazes({ layers: sharedLayers }: SharedValues): void {
    void showSheet(close => (
      <GlazeLayersSheet
        initialLayers={sharedLayers}
        onDone={layers => {
          // Pieces with different glazes start from an empty list, which must not erase them.
          if (layers.length === 0 && sharedLayers.length === 0) close();
          else saveEdit({ field: 'pieceGlazes', layers }, close);
        }}
      />
    ));
  }

  function editSelection(): void {
    const loadTags = (): void => getSharedValues.mutate(pieceIds, { onSuccess: editTags });
    void showSheet(() => (
      <MenuSheet
        title={`Edit ${pieces}`}
        items={[
          { label: 'Clay body', icon: Layers, onPress: () => editCatalogField('clayBodyId') },
          { label: 'Location', icon: MapPin, onPress: () => editCatalogField('locationId') },
          { label: 'Price', icon: Banknote, onPress: editPrice },
          { label: 'Tags', icon: Tag, onPress: loadTags },
          { label: 'Cover photo', icon: Camera, onPress: editCoverPhoto },
        ]}
      />
    ));
  }

  async function deleteSelection(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${pieces}?`,
      message: 'Photos, journals and checks go too. Any sales stay in your history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletePieces.mutate(pieceIds, {
      onSuccess: () => {
        showToast({ message: `${pieces} deleted` });
        selection.stop();
      },
    });
  }

  return {
    moveSelection: () => void moveSelection(),
    glazeSelection: () => getSharedValues.mutate(pieceIds, { onSuccess: editGlazes }),
    editSelection,
    deleteSelection: () => void deleteSelection(),
  };
}
