import { expect } from '@playwright/test';
import sharp from 'sharp';
import type { Phone } from './phone';

/** Starts an assertion, which waits, about what is on screen from a source or a layer. */
export const drawn = (phone: Phone, id: string) => expect.poll(() => phone.map.rendered(id));

/** The same, about the names of those that no filter has dimmed. */
export const brightNames = (phone: Phone, id: string) =>
  expect.poll(async () => {
    const shown = await phone.map.rendered(id);
    return shown.filter((it) => it.properties.bright).map((it) => it.properties.name);
  });

export async function filterBy(phone: Phone, chip: string) {
  await phone.tap('Filters');
  await phone.page.getByRole('checkbox', { name: chip, exact: true }).click();
  await phone.tap('Apply');
}

/** How much of the screen has its commonest colour. Hillshade cannot be queried, but leaves none flat. */
export async function flatShare(phone: Phone) {
  const pixels = await sharp(await phone.page.screenshot())
    .greyscale()
    .raw()
    .toBuffer();
  const counts = new Array(256).fill(0);
  for (const grey of pixels) counts[grey]++;
  return Math.max(...counts) / pixels.length;
}
