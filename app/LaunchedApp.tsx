import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import { useStore } from 'zustand';
import { ModalSheetHost } from '@/components/modals/ModalSheetHost';
import { ToastHost } from '@/components/toast/ToastHost';
import type { Palette } from '@/constants/colors/types';
import { AppContext, type AppContextValue } from '@/context/AppContext';
import { ThemeContext } from '@/context/ThemeContext';
import { usePalette } from '@/hooks/settings/usePalette';
import { StackNavigator } from './StackNavigator';

/** Hands the services, the stores and the chosen theme down to the screens. */
export function LaunchedApp({ launching }: { launching: Promise<AppContextValue> }): ReactNode {
  const app = use(launching);
  const colors = usePalette(useStore(app.stores.settings, (settings) => settings.theme));
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.stores.queries}>
        <ThemeContext value={colors}>
          <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
          <NavigationContainer
            theme={navigationTheme(colors)}
            onReady={app.services.hideSplashScreen}
          >
            <ModalSheetHost>
              <StackNavigator />
            </ModalSheetHost>
          </NavigationContainer>
          <ToastHost />
        </ThemeContext>
      </QueryClientProvider>
    </AppContext>
  );
}

function navigationTheme(colors: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: colors.scheme === 'dark',
    colors: {
      primary: colors.primary.strong,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.caution.strong,
    },
  };
}
