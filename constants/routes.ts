import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Map: undefined;
  Tours: undefined;
  Saved: undefined;
  Events: undefined;
  Offline: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  Pass: { name: string };
  Settings: undefined;
  About: undefined;
};
