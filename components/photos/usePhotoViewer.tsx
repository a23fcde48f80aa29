import { useShowSheet } from '../../contexts/SheetContext';
import type { PhotoFile } from '../../services/photos/photoRows';
import { PhotoViewer } from './PhotoViewer';

/** Returns a function that shows `photos` full screen, starting at `index`. */
export function usePhotoViewer(): (photos: readonly PhotoFile[], index: number) => void {
  const showSheet = useShowSheet();
  return (photos, index) =>
    void showSheet(() => <PhotoViewer photos={photos} initialIndex={index} />);
}
