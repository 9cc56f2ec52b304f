import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeService } from '@/services/device';

/** Android refuses while the app has no screen, and then there is none to keep awake. */
function warn(error: unknown): void {
  console.warn('Keep-awake is not available.', error);
}

export const keepAwake: KeepAwakeService = {
  hold: (reason) => void activateKeepAwakeAsync(reason).catch(warn),
  release: (reason) => void deactivateKeepAwake(reason).catch(warn),
};
