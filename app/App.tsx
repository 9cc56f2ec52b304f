import { type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from '@/components/screens/crash/CrashScreen';
import { ThemeContext } from '@/context/ThemeContext';
import { usePalette } from '@/hooks/settings/usePalette';
import type { Services } from '@/services/services';
import { LaunchedApp } from './LaunchedApp';
import { launch } from './launch';

/** The root. The splash screen stays up until the first screen, or the crash screen, can show. */
export function App({ services }: { services: Services }): ReactNode {
  const phonePalette = usePalette('automatic');
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={phonePalette}>
          <ErrorBoundary
            fallback={<CrashScreen onRestart={() => services.restart()} />}
            onError={() => services.hideSplashScreen()}
          >
            <Suspense>
              <LaunchedApp launching={launch(services)} />
            </Suspense>
          </ErrorBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
