import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AboutScreen } from '@/components/screens/about/AboutScreen';
import { SearchScreen } from '@/components/screens/search/SearchScreen';
import { SettingsScreen } from '@/components/screens/settings/SettingsScreen';
import type { StackRoutes } from '@/constants/routes';
import { TabNavigator } from './TabNavigator';
import { PassRoute } from './routes/PassRoute';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Pass" component={PassRoute} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
