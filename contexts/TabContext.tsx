import { useNavigationState } from '@react-navigation/native';
import { createContext, use, useMemo, type ReactNode } from 'react';

interface EnclosingTab {
  /** Null outside the tabs. */
  tabName: string | null;
  /** Another tab is selected. A selected tab under a pushed screen is not hidden. */
  isHidden: boolean;
}

const TabContext = createContext<EnclosingTab>({ tabName: null, isHidden: false });

export function TabProvider({
  tabName,
  children,
}: {
  tabName: string;
  children: ReactNode;
}): ReactNode {
  const isHidden = useNavigationState(state => state.routes[state.index]?.name !== tabName);
  const tab = useMemo(() => ({ tabName, isHidden }), [tabName, isHidden]);
  return <TabContext value={tab}>{children}</TabContext>;
}

export function useEnclosingTab(): EnclosingTab {
  return use(TabContext);
}
