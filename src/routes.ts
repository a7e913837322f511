import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StorageEntry } from './ports/fileSystem';
import type { FileCategory } from './utils/fileCategories';

/** One row of What grew: the files of a directory modified in the `dayCount` days up to `endMs`. */
export interface GrowthFilter {
  directoryPath: string;
  dayCount: number;
  endMs: number;
}

/** The photos and videos of a swipe review. `camera` is everything below DCIM. */
export type SwipeSource =
  | { kind: 'directory'; directoryPath: string }
  | { kind: 'category'; category: FileCategory }
  | { kind: 'camera' };

export type TabRoutes = {
  Home: undefined;
  Reports: undefined;
  Settings: undefined;
};

/** The volume on which a tool opens. The default is internal storage. */
interface VolumeParams {
  rootPath?: string;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FreeSpace: undefined;
  Storage: VolumeParams | undefined;
  JunkScan: VolumeParams | undefined;
  /** Opens the root, the files of `category` or `growth`, or the directory that holds `revealedPath`. */
  Files:
    | (VolumeParams & { category?: FileCategory; growth?: GrowthFilter; revealedPath?: string })
    | undefined;
  SwipeMonths: VolumeParams | undefined;
  /** Without `monthStartMs`, it covers all of `source`. */
  SwipeReview: VolumeParams & { source: SwipeSource; monthStartMs?: number };
  AllFilesAccess: undefined;
  Trash: VolumeParams | undefined;
  /** Without `files`, the user picks the media. */
  Compressor: { files: readonly StorageEntry[] } | undefined;
  ReadyToReplace: undefined;
  Apps: { filter: 'unused' } | undefined;
  AppDetail: { packageName: string };
  DeviceInfo: undefined;
  PhoneTests: undefined;
  /** An unknown `sessionId` starts a new session with the first result. */
  TestRunner: { sessionId: string; testIds: string[] };
  ReportDetail: { sessionId: string };
  Speaker: undefined;
  Notifications: undefined;
  ExcludedPaths: undefined;
  CleanupHistory: undefined;
  CleanupDetail: { cleanupId: string };
  About: undefined;
  Diagnostics: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
