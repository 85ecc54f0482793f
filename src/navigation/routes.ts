import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExternalFile } from '../adapters/fileExchange';
import type { LibraryEntry } from '../domain/libraryRows';
import type { ItemRole } from '../domain/types';

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Player: { boardId: string };
  NewBoard: undefined;
  /** The two editors read what they edit from their draft stores. */
  BoardEditor: undefined;
  ItemEditor: undefined;
  /** `selection` is a parameter, so that it outlives a lock. */
  LibraryPicker: { role: ItemRole; selection?: readonly LibraryEntry[] };
  ReorderBoards: undefined;
  Profiles: undefined;
  /** Null adds a child. */
  ProfileEditor: { profileId: string | null };
  ShareBoard: { boardId: string };
  /** Null covers every child. A parameter, so that the choice outlives a lock. */
  Backup: { profileId: string | null };
  Import: { file: ExternalFile };
  Print: { boardId: string };
  PasscodeSetup: undefined;
  TimerSound: undefined;
  Help: undefined;
  About: undefined;
};

export type RootScreenProps<Route extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
