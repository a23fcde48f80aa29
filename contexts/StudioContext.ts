import { createContext } from 'react';
import type { ServiceContext } from '../services/serviceContext';
import { useRequiredContext } from './useRequiredContext';

/** Present once the database is open. */
export const StudioContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  return useRequiredContext(StudioContext, 'StudioContext');
}
