import { AppState, BackHandler } from 'react-native';
import type { AppStateService } from '@/services/device';

export const appState: AppStateService = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a system prompt or Control Centre, where the app still shows.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
