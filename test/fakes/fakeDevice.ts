import type { Position } from '@/common/geometry';
import type {
  AppStateService,
  HapticsService,
  KeepAwakeReason,
  KeepAwakeService,
  KeyValueService,
  LinkService,
  NetworkService,
  SharedFile,
  SharingService,
} from '@/services/device';
import { createListeners } from '@/utils/listeners';

export class FakeKeyValue implements KeyValueService {
  readonly values = new Map<string, string>();
  get = async (key: string) => this.values.get(key) ?? null;
  set = async (key: string, value: string) => void this.values.set(key, value);
}

export class FakeNetwork implements NetworkService {
  private online = true;
  private readonly listeners = createListeners<boolean>();
  isOnline = async () => this.online;
  onChange = this.listeners.add;

  setOnline(online: boolean) {
    this.online = online;
    this.listeners.notify(online);
  }
}

export class FakeAppState implements AppStateService {
  private readonly listeners = createListeners<boolean>();
  private readonly backListeners = new Set<() => void>();
  onChange = this.listeners.add;
  leave = () => this.listeners.notify(false);
  comeBack = () => this.listeners.notify(true);
  pressBack = () => [...this.backListeners].at(-1)?.();

  onBackPress = (listener: () => void) => {
    this.backListeners.add(listener);
    return () => void this.backListeners.delete(listener);
  };
}

export class FakeLinks implements LinkService {
  readonly pages: string[] = [];
  readonly destinations: Position[] = [];
  readonly settings: ('app' | 'location')[] = [];
  openPage = async (url: string) => void this.pages.push(url);
  openDrivingDirections = async (destination: Position) => void this.destinations.push(destination);
  openAppSettings = async () => void this.settings.push('app');
  openLocationSettings = async () => void this.settings.push('location');
}

export class FakeKeepAwake implements KeepAwakeService {
  readonly reasons = new Set<KeepAwakeReason>();
  hold = (reason: KeepAwakeReason) => void this.reasons.add(reason);
  release = (reason: KeepAwakeReason) => void this.reasons.delete(reason);
}

export class FakeHaptics implements HapticsService {
  readonly played: string[] = [];
  play = (feel: string) => void this.played.push(feel);
}

export class FakeSharing implements SharingService {
  readonly texts: string[] = [];
  readonly files: SharedFile[] = [];
  shareText = async (text: string) => void this.texts.push(text);
  shareFile = async (file: SharedFile) => void this.files.push(file);
}
