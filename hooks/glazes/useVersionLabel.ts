import { useVersionsQuery } from './useRecipeQueries';

/** Such as `Tenmoku v3`, or undefined if the version does not exist or is still loading. */
export function useVersionLabel(versionId: string): string | undefined {
  return useVersionsQuery().data?.find(version => version.id === versionId)?.label;
}
