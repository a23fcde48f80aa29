import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { usePlatform } from '../../contexts/PlatformContext';
import type { ServiceMutation } from '../../hooks/useServiceMutation';
import type { PhotoImportInput, PhotoImportResult } from '../../services/photos/importPhotos';
import { Banner } from '../display/Banner';

const DENIED_NOTICES = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow the camera in your phone’s settings to photograph your work.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow photos in your phone’s settings to choose from your library.',
  },
};

interface PhotoImportNoticeProps {
  photoImport: ServiceMutation<PhotoImportInput, PhotoImportResult>;
}

/** Explains why the last import added fewer photos than the user chose, if it did. */
export function PhotoImportNotice({ photoImport }: PhotoImportNoticeProps): ReactNode {
  const platform = usePlatform();
  if (photoImport.isError) {
    return <Banner tone="danger" message="No photo could be added. Try again." />;
  }
  if (!photoImport.isSuccess) return null;

  const { data: result, variables } = photoImport;
  if (result.status === 'denied') {
    const action = { label: 'Open settings', onPress: () => void platform.openSystemSettings() };
    return <Banner tone="warning" {...DENIED_NOTICES[variables.source]} action={action} />;
  }
  if (result.status === 'unavailable') {
    return <Banner tone="warning" message="There is no camera to use. Choose from your library." />;
  }
  if (result.status === 'imported' && result.failedCount > 0) {
    const failedPhotos = pluralize('photo', result.failedCount, true);
    return (
      <Banner
        tone="warning"
        title={`${failedPhotos} couldn’t be added`}
        message="A photo has to be on this phone, and the phone needs free space."
      />
    );
  }
  return null;
}
