import { test } from '@/test/e2e/support/test';

/** Long enough for a sheet to slide in and for labels to fade in. */
const SETTLE_MS = 900;

type SceneFixtures = { look: string; textScale: number; shoot: (name: string) => Promise<void> };

/** A walk through some screens. `shoot` writes `var/screenshots/<look>/<name>.png`. */
export const scene = test.extend<SceneFixtures>({
  look: ['', { option: true }],
  textScale: [1, { option: true }],

  async phone({ phone, textScale }, provide) {
    phone.startingSwitches = { textScale };
    await provide(phone);
  },

  async shoot({ page, look }, provide) {
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `var/screenshots/${look}/${name}.png` });
    });
  },
});
