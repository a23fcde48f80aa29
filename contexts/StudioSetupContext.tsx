import { createContext, useMemo, type ReactNode } from 'react';
import type { StageRow } from '../database/tables/catalog';
import { createMoneyFormatter, type MoneyFormatter } from '../domain/moneyFormatter';
import { useServiceQuery } from '../hooks/useServiceQuery';
import { getStudioSetup, type StudioSetup } from '../services/settings/getStudioSetup';
import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

const StagesContext = createContext<StageRow[] | null>(null);
const MoneyFormatterContext = createContext<MoneyFormatter | null>(null);

interface StudioSetupProviderProps {
  initialSetup: StudioSetup;
  children: ReactNode;
}

export function StudioSetupProvider({
  initialSetup,
  children,
}: StudioSetupProviderProps): ReactNode {
  const { locale } = usePlatform();
  const { currencyCode, stages } =
    useServiceQuery(['studioSetup'], getStudioSetup).data ?? initialSetup;
  const moneyFormatter = useMemo(
    () => createMoneyFormatter(currencyCode, locale),
    [currencyCode, locale],
  );

  return (
    <StagesContext value={stages}>
      <MoneyFormatterContext value={moneyFormatter}>{children}</MoneyFormatterContext>
    </StagesContext>
  );
}

/** Every stage, in board order. */
export function useStages(): StageRow[] {
  return useRequiredContext(StagesContext, 'StagesContext');
}

/** Undefined only while a list still holds a stage that has just been deleted. */
export function useStage(stageId: string | undefined): StageRow | undefined {
  return useStages().find(stage => stage.id === stageId);
}

export function useMoneyFormatter(): MoneyFormatter {
  return useRequiredContext(MoneyFormatterContext, 'MoneyFormatterContext');
}
