import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '@/components/icons/Icon';
import { EventsScreen } from '@/components/screens/events/EventsScreen';
import { MapScreen } from '@/components/screens/map/MapScreen';
import { OfflineScreen } from '@/components/screens/offline/OfflineScreen';
import { SavedPlacesScreen } from '@/components/screens/saved/SavedPlacesScreen';
import { ToursScreen } from '@/components/screens/tours/ToursScreen';
import type { IconName } from '@/constants/icons';
import type { TabRoutes } from '@/constants/routes';
import { TAB_BAR_HEIGHT } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/text/variants';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isHiddenOverMap = useStore(useStores().tabBar, ({ hiders }) => hiders > 0);
  const height = TAB_BAR_HEIGHT + bottom;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        // Five labels have no room to grow, and the systems' own tab bars do not grow either.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: TEXT_VARIANTS.captionStrong.fontFamily, fontSize: 12 },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height },
      }}
    >
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={{
          ...tab('Map', 'map-outline', 'map'),
          // It floats, so that the map keeps its size when the bar hides.
          tabBarStyle: { height, position: 'absolute', display: isHiddenOverMap ? 'none' : 'flex' },
        }}
      />
      <Tabs.Screen
        name="Tours"
        component={ToursScreen}
        options={tab('My Tours', 'map-marker-path')}
      />
      <Tabs.Screen
        name="Saved"
        component={SavedPlacesScreen}
        options={tab('Saved', 'bookmark-outline', 'bookmark')}
      />
      <Tabs.Screen
        name="Events"
        component={EventsScreen}
        options={tab('Events', 'calendar-blank-outline', 'calendar-blank')}
      />
      <Tabs.Screen
        name="Offline"
        component={OfflineScreen}
        options={tab('Offline', 'tray-arrow-down')}
      />
    </Tabs.Navigator>
  );
}

function tab(
  title: string,
  icon: IconName,
  focusedIcon: IconName = icon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? focusedIcon : icon} size={26} color={color} />
    ),
  };
}
