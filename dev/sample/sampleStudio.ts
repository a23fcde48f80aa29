import type { PhotoFile } from '../../services/photos/photoRows';
import type { ServiceContext } from '../../services/serviceContext';

/** What each step of the sample studio receives. */
export interface SampleStudio {
  context: ServiceContext;
  /** Imports a file of dev/public/sample-photos, such as `mug-celadon`. */
  importPhoto: (name: string) => Promise<PhotoFile>;
  /** Moves the clock that the services see. Each step starts at 0. */
  setDaysAgo: (dayCount: number) => void;
}
