import { createContext } from 'react';
import type { RestoreRequest } from '../services/restore/restoreStudio';
import { useRequiredContext } from './useRequiredContext';

type StartRestore = (request: RestoreRequest) => void;

export const RestoreContext = createContext<StartRestore | null>(null);

/** Returns a function that opens the restore preview above the whole app. */
export function useStartRestore(): StartRestore {
  return useRequiredContext(RestoreContext, 'RestoreContext');
}
