import type { AppStateService } from '@/services/device';
import { createListeners } from '@/utils/listeners';

const changes = createListeners<boolean>();
const backListeners = new Set<() => void>();

document.addEventListener('visibilitychange', () => changes.notify(!document.hidden));

export const appState: AppStateService = {
  onChange: changes.add,
  onBackPress(listener) {
    backListeners.add(listener);
    return () => void backListeners.delete(listener);
  },
};

export function pressBack(): void {
  [...backListeners].at(-1)?.();
}

export function leaveAndReturn(): void {
  changes.notify(false);
  changes.notify(true);
}
