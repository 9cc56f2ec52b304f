import { AppState, BackHandler, Platform } from 'react-native';
import type { AppStateService } from '@/services/device';

export const appState: AppStateService = {
  onChange(listener) {
    const change = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a system prompt or Control Centre, where the app still shows.
      if (state !== 'inactive') listener(state === 'active');
    });
    // Android stays "active" under its quick settings, where location may be switched on or off.
    const focus =
      Platform.OS === 'android' ? AppState.addEventListener('focus', () => listener(true)) : null;
    return () => {
      change.remove();
      focus?.remove();
    };
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
