import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Locale } from '@/services/device';
import type { Services } from '@/services/services';
import { DiskDatabases } from './diskDatabases';
import { DiskFiles } from './diskFiles';
import { FakeClock } from './fakeClock';
import {
  FakeAppState,
  FakeHaptics,
  FakeKeepAwake,
  FakeKeyValue,
  FakeLinks,
  FakeNetwork,
  FakeSharing,
} from './fakeDevice';
import { FakeLocation } from './fakeLocation';
import { FakeMap } from './fakeMap';

/** The services of a phone whose storage is a folder. */
export class FakePhone implements Services {
  readonly appVersion = '1.0.0';
  readonly map = new FakeMap();
  readonly clock = new FakeClock();
  readonly location = new FakeLocation(this.clock);
  readonly network = new FakeNetwork();
  readonly appState = new FakeAppState();
  readonly links = new FakeLinks();
  readonly keepAwake = new FakeKeepAwake();
  readonly haptics = new FakeHaptics();
  readonly sharing = new FakeSharing();
  readonly databases: DiskDatabases;
  readonly files: DiskFiles;
  keyValue = new FakeKeyValue();
  showsSplashScreen = true;
  restarts = 0;

  /** With no feed's address the phone is in airplane mode. */
  constructor(
    private readonly folder: string,
    readonly feedUrl = '',
  ) {
    this.databases = new DiskDatabases(folder);
    this.files = new DiskFiles(join(folder, 'files'));
    this.network.setOnline(feedUrl !== '');
  }

  locale = (): Locale => ({ measurementSystem: 'us', regionCode: 'US' });
  newId = () => randomUUID();
  hideSplashScreen = () => void (this.showsSplashScreen = false);
  restart = () => void this.restarts++;

  /** The services that the app's next launch gets: the same storage and time, and no listeners. */
  relaunched(feedUrl = this.feedUrl) {
    const phone = new FakePhone(this.folder, feedUrl);
    phone.keyValue = this.keyValue;
    phone.location.access = this.location.access;
    phone.clock.set(this.clock.now());
    return phone;
  }
}
