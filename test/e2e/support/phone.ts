import { expect, type Page } from '@playwright/test';
import type { Switches } from '@/dev/preview/switches';
import { PhoneMap } from './phoneMap';

/** The preview, handled as a person handles a phone. */
export class Phone {
  /** Applied by `launch`, under its own. */
  startingSwitches: Partial<Switches> = {};
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  get map() {
    return new PhoneMap(this.page);
  }

  /** Opens the app for the first time, on a phone whose switches are set as given. */
  async launch(switches: Partial<Switches> = {}) {
    await this.page.addInitScript(
      (state) => {
        localStorage['preview-switches'] ??= JSON.stringify({ state, version: 0 });
      },
      { ...this.startingSwitches, ...switches },
    );
    await this.addSafeAreas();
    await this.page.goto(this.url);
    await this.firstScreen();
  }

  /** Kills the app and opens it again. */
  async relaunch(switches: Partial<Switches> = {}) {
    await this.flip(switches);
    await this.page.reload();
    await this.firstScreen();
  }

  flip(switches: Partial<Switches>) {
    return this.page.evaluate((changes) => window.preview.flipSwitches(changes), switches);
  }

  /** What the app has asked of the phone: links, shares, haptics, the GPS and keep-awake. */
  effects() {
    return this.page.evaluate(() => window.preview.effects());
  }

  pressAndroidBack() {
    return this.page.evaluate(() => window.preview.pressBack());
  }

  leaveAndReturn() {
    return this.page.evaluate(() => window.preview.leaveAndReturn());
  }

  openTab(name: 'Map' | 'My Tours' | 'Saved' | 'Events' | 'Offline') {
    return this.page.getByRole('tab', { name }).click();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps the button of that name which lies on top. */
  tap(name: string | RegExp) {
    return this.button(name).last().click();
  }

  /** Text on the screen in front. Other tabs stay mounted, but are hidden from screen readers. */
  text(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  private firstScreen() {
    return expect(this.page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  }

  /** A tall phone has a notch and a home bar. A short one has only a status bar. */
  private async addSafeAreas() {
    const isTall = this.page.viewportSize()!.height > 700;
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isTall ? { top: 47, bottom: 34 } : { top: 20 },
    });
  }
}
