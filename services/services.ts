import type { DatabaseService } from './databases';
import type {
  AppStateService,
  Clock,
  HapticsService,
  KeepAwakeService,
  KeyValueService,
  LinkService,
  Locale,
  NetworkService,
  SharingService,
} from './device';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { MapService } from './map';

/** All that the app needs from the phone. An entry point fills it and hands it to `App`. */
export type Services = {
  feedUrl: string;
  appVersion: string;
  map: MapService;
  databases: DatabaseService;
  files: FileService;
  keyValue: KeyValueService;
  location: LocationService;
  network: NetworkService;
  appState: AppStateService;
  links: LinkService;
  keepAwake: KeepAwakeService;
  haptics: HapticsService;
  sharing: SharingService;
  clock: Clock;
  locale(): Locale;
  /** A new UUID. */
  newId(): string;
  hideSplashScreen(): void;
  /** Starts the app again from its stored data. */
  restart(): void;
};
