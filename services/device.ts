import type { Position } from '@/common/geometry';
import type { Unsubscribe } from './subscription';

export type KeyValueService = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
};

export type NetworkService = {
  /** What the phone believes. The feed may still be out of reach. */
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type AppStateService = {
  onChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Android's Back. While a listener is set, the newest takes the press. */
  onBackPress(listener: () => void): Unsubscribe;
};

export type LinkService = {
  /** Opens an http or https address in the in-app browser. */
  openPage(url: string): Promise<void>;
  /** Hands a destination to the phone's own maps app. */
  openDrivingDirections(destination: Position, name: string): Promise<void>;
  /** Opens this app's page in the phone's Settings. */
  openAppSettings(): Promise<void>;
  /** Opens the nearest that the phone allows to its location switch. */
  openLocationSettings(): Promise<void>;
};

export type KeepAwakeReason = 'navigation' | 'download';

/** The screen stays on while any reason is held. */
export type KeepAwakeService = {
  hold(reason: KeepAwakeReason): void;
  release(reason: KeepAwakeReason): void;
};

export type HapticsService = {
  play(feel: 'selection' | 'success' | 'warning'): void;
};

export type SharedFile = {
  name: string;
  contents: string;
  mimeType: string;
  /** What iOS calls the file's type. */
  uniformTypeId: string;
};

export type SharingService = {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

export type Locale = {
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  regionCode: string | null;
};

export type Clock = {
  now(): Date;
  /** Calls back once after a delay. */
  after(delayMs: number, callback: () => void): Unsubscribe;
};
