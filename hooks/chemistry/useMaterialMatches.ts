import type { MaterialMatches } from '../../domain/materials/materialCatalog';
import {
  getMaterialMatches,
  setMaterialMatch,
  type MaterialMatchInput,
} from '../../services/chemistry/materialMatches';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function useMaterialMatchesQuery(): QueryState<MaterialMatches> {
  return useServiceQuery(['materialMatches'], ({ database }) => getMaterialMatches(database));
}

export function useSetMaterialMatchMutation(): ServiceMutation<MaterialMatchInput> {
  return useServiceMutation(setMaterialMatch);
}
