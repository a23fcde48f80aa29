import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Expand from 'lucide-react-native/icons/expand';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useShowSheet } from '../../contexts/SheetContext';
import type { PhotoFile } from '../../services/photos/photoRows';
import { MenuSheet } from '../sheets/MenuSheet';
import { usePhotoViewer } from './usePhotoViewer';

interface PhotoMenuOptions {
  photos: PhotoFile[];
  onChange: (photos: PhotoFile[]) => void;
  hasCover: boolean;
}

/** Returns a function that offers to view, reorder or remove the photo at `index`. */
export function usePhotoMenu({
  photos,
  onChange,
  hasCover,
}: PhotoMenuOptions): (index: number) => void {
  const showSheet = useShowSheet();
  const viewPhotos = usePhotoViewer();

  return index => {
    const otherPhotos = photos.filter((_, otherIndex) => otherIndex !== index);
    const movePhoto = (newIndex: number): void =>
      onChange([
        ...otherPhotos.slice(0, newIndex),
        ...photos.slice(index, index + 1),
        ...otherPhotos.slice(newIndex),
      ]);

    void showSheet(() => (
      <MenuSheet
        title={`Photo ${index + 1} of ${photos.length}`}
        items={[
          { label: 'View', icon: Expand, onPress: () => viewPhotos(photos, index) },
          hasCover && index > 0 && { label: 'Make cover', icon: Star, onPress: () => movePhoto(0) },
          index > 0 && {
            label: 'Move earlier',
            icon: ArrowLeft,
            onPress: () => movePhoto(index - 1),
          },
          index < photos.length - 1 && {
            label: 'Move later',
            icon: ArrowRight,
            onPress: () => movePhoto(index + 1),
          },
          {
            label: 'Remove photo',
            icon: Trash,
            isDestructive: true,
            onPress: () => onChange(otherPhotos),
          },
        ]}
      />
    ));
  };
}
