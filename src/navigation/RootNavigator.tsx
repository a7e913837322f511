import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'styled-components/native';

import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from '../routes';
import { JunkScanScreen } from '../screens/JunkScan/JunkScanScreen';
import { StorageScreen } from '../screens/Storage/StorageScreen';
import { createNavigationTheme } from '../theme/libraryThemes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const theme = useTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="JunkScan" component={JunkScanScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
