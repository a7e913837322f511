import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { TabNavigator } from './TabNavigator';
import { VolumeScope } from '../components/storage/VolumeScope';
import type { StackRoutes } from '../routes';
import { AppDetailScreen } from '../screens/Apps/AppDetailScreen';
import { AppsScreen } from '../screens/Apps/AppsScreen';
import { CompressorScreen } from '../screens/Compressor/CompressorScreen';
import { ReadyToReplaceScreen } from '../screens/Compressor/ReadyToReplaceScreen';
import { DeviceInfoScreen } from '../screens/DeviceInfo/DeviceInfoScreen';
import { AllFilesAccessScreen } from '../screens/Files/AllFilesAccessScreen';
import { FilesScreen } from '../screens/Files/FilesScreen';
import { FreeSpaceScreen } from '../screens/FreeSpace/FreeSpaceScreen';
import { JunkScanScreen } from '../screens/JunkScan/JunkScanScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { PhoneTestsScreen } from '../screens/PhoneTests/PhoneTestsScreen';
import { TestRunnerScreen } from '../screens/PhoneTests/TestRunnerScreen';
import { ReportDetailScreen } from '../screens/Reports/ReportDetailScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { CleanupDetailScreen } from '../screens/Settings/CleanupDetailScreen';
import { CleanupHistoryScreen } from '../screens/Settings/CleanupHistoryScreen';
import { DiagnosticsScreen } from '../screens/Settings/DiagnosticsScreen';
import { ExcludedPathsScreen } from '../screens/Settings/ExcludedPathsScreen';
import { SpeakerScreen } from '../screens/Speaker/SpeakerScreen';
import { StorageScreen } from '../screens/Storage/StorageScreen';
import { SwipeMonthsScreen } from '../screens/SwipeReview/SwipeMonthsScreen';
import { SwipeReviewScreen } from '../screens/SwipeReview/SwipeReviewScreen';
import { TrashScreen } from '../screens/Trash/TrashScreen';
import { createNavigationTheme } from '../theme/libraryThemes';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Omits the inner routes of each tool, because they depend on state that a remount discards. */
function getRestorableState(state: InitialState): InitialState {
  const routes = state.routes.map((route) =>
    route.name === 'Tabs' ? route : { ...route, state: undefined },
  );
  return { ...state, routes };
}

/** A new `localeKey` remounts every screen, and keeps the selected tab and the open tools. */
export function RootNavigator({ localeKey }: { localeKey: string }) {
  const [navigationState, setNavigationState] = useState<InitialState>();
  const theme = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      key={localeKey}
      initialState={navigationState && getRestorableState(navigationState)}
      onStateChange={setNavigationState}
      theme={createNavigationTheme(theme)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="FreeSpace" component={FreeSpaceScreen} />
        <Stack.Group screenLayout={({ children }) => <VolumeScope>{children}</VolumeScope>}>
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="JunkScan" component={JunkScanScreen} />
          <Stack.Screen name="Files" component={FilesScreen} />
          <Stack.Screen name="SwipeMonths" component={SwipeMonthsScreen} />
          <Stack.Screen name="SwipeReview" component={SwipeReviewScreen} />
          <Stack.Screen name="Trash" component={TrashScreen} />
        </Stack.Group>
        <Stack.Screen name="AllFilesAccess" component={AllFilesAccessScreen} />
        <Stack.Screen name="Compressor" component={CompressorScreen} />
        <Stack.Screen name="ReadyToReplace" component={ReadyToReplaceScreen} />
        <Stack.Screen name="Apps" component={AppsScreen} />
        <Stack.Screen name="AppDetail" component={AppDetailScreen} />
        <Stack.Screen name="DeviceInfo" component={DeviceInfoScreen} />
        <Stack.Screen name="PhoneTests" component={PhoneTestsScreen} />
        <Stack.Screen name="TestRunner" component={TestRunnerScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="Speaker" component={SpeakerScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="ExcludedPaths" component={ExcludedPathsScreen} />
        <Stack.Screen name="CleanupHistory" component={CleanupHistoryScreen} />
        <Stack.Screen name="CleanupDetail" component={CleanupDetailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
