import type { ReactNode } from 'react';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { Banner } from './Banner';

/** The failure of the last save. Renders nothing without one. */
export function ErrorBanner({ error }: { error: Error | null | undefined }): ReactNode {
  return error && <Banner tone="danger" message={getErrorMessage(error)} />;
}
