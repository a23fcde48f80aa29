import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BackupParamList } from './routes/backupRoutes';
import type { CheckParamList } from './routes/checkRoutes';
import type { FiringParamList } from './routes/firingRoutes';
import type { GlazeParamList } from './routes/glazeRoutes';
import type { MarketParamList } from './routes/marketRoutes';
import type { PieceParamList } from './routes/pieceRoutes';
import type { SalesParamList } from './routes/salesRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';

export type TabParamList = Record<'Today' | 'Pieces' | 'GlazeLab' | 'Market', undefined> &
  Record<'Board', { stageId: string } | undefined>;

interface RootRoutes
  extends
    BackupParamList,
    CheckParamList,
    FiringParamList,
    GlazeParamList,
    MarketParamList,
    PieceParamList,
    SalesParamList,
    SettingsParamList {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

/** Routes carry ids, never records. React Navigation needs a mapped type here, not an interface. */
export type RootStackParamList = { [Name in keyof RootRoutes]: RootRoutes[Name] };

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The screen component of each route in `ParamList`. */
export type ScreenComponents<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]: ComponentType<RootScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
