import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useServiceContext } from '../../contexts/StudioContext';
import {
  importPhotos,
  type PhotoImportInput,
  type PhotoImportResult,
} from '../../services/photos/importPhotos';
import type { ServiceMutation } from '../useServiceMutation';

const MUTATION_KEY = ['importPhotos'];

/** An import changes no record, so it refreshes no query. */
export function useImportPhotosMutation(): ServiceMutation<PhotoImportInput, PhotoImportResult> {
  const context = useServiceContext();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: input => importPhotos(context, input),
  });
}

/** A form disables Save while this is true, because a save would omit the photos in progress. */
export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
