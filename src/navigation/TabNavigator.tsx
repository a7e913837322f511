import { t } from '@lingui/core/macro';
import {
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { ClampedText } from '../components/ClampedText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { TabRoutes } from '../routes';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarLabel: ({ focused }) => (
      <ClampedText
        variant="caption"
        color={focused ? 'primary' : 'secondaryText'}
        numberOfLines={1}
      >
        {title}
      </ClampedText>
    ),
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? focusedIcon : icon} color={color} />,
  };
}

/** Omits the link and the ripple of the default button, which has no double-tap guard. */
function renderTabButton({ href, android_ripple, ...buttonProps }: BottomTabBarButtonProps) {
  return <Touchable {...buttonProps} />;
}

export function TabNavigator() {
  const { colors, typography, spacing, minTouchSize, clampedFontScale } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, clampedFontScale);
  const insets = useSafeAreaInsets();
  const height = minTouchSize + typography.caption.lineHeight * fontScale + insets.bottom;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarButton: renderTabButton,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height, paddingTop: spacing.xxs },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t`Home`, 'home-variant-outline', 'home-variant')}
      />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={createTabOptions(t`Reports`, 'clipboard-text-outline', 'clipboard-text')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t`Settings`, 'cog-outline', 'cog')}
      />
    </Tab.Navigator>
  );
}
