import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { StackRoutes } from '@/constants/routes';

export function useAppNavigation(): NavigationProp<StackRoutes> {
  return useNavigation<NavigationProp<StackRoutes>>();
}
