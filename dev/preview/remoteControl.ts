import { effects } from './effects';
import { flipSwitches } from './feed';
import { leaveAndReturn, pressBack } from './standIns/appState';
import { mapRemote } from './standIns/map/mapRemote';

const remoteControl = {
  flipSwitches,
  pressBack,
  leaveAndReturn,
  effects: effects.getState,
  map: mapRemote,
};

declare global {
  interface Window {
    preview: typeof remoteControl;
  }
}

/** Gives the browser checks what the switch panel gives a person. */
export function exposeRemoteControl(): void {
  window.preview = remoteControl;
}
