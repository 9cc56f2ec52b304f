import { expect } from '@playwright/test';
import type { Position } from '@/common/geometry';
import type { Phone } from './phone';

/** How long real data may take to reach a browser's storage. */
export const REAL_SYNC_MS = 5 * 60_000;

export const results = (phone: Phone) => phone.page.getByRole('region', { name: 'Results' });
export const details = (phone: Phone) => phone.page.getByRole('region', { name: 'Details' });

/** Installs the app, waits until every region's places have arrived, and moves the map. */
export async function launchOver(phone: Phone, center: Position, zoom = 11) {
  await phone.launch();
  await phone.map.idle();
  await expect(phone.text(/^Loading trails and places/)).toBeHidden({ timeout: REAL_SYNC_MS });
  await phone.map.jumpTo(center, zoom);
}

/** One tap to open the Filter sheet, and one for each choice. */
export async function chooseFilter(phone: Phone, ...choices: string[]) {
  await phone.tap(/^Filters/);
  const sheet = phone.page.getByRole('dialog', { name: 'Filters' });
  for (const choice of choices) await sheet.getByText(choice, { exact: true }).click();
}

export async function applyFilter(phone: Phone, ...choices: string[]) {
  await chooseFilter(phone, ...choices);
  await phone.tap('Apply');
}

export async function searchFor(phone: Phone, text: string) {
  await phone.tap('Search');
  await phone.page.getByRole('searchbox').fill(text);
}

/** Opens a place's Detail by way of Search. */
export async function openPlace(phone: Phone, name: string) {
  await searchFor(phone, name);
  await phone
    .button(new RegExp(`^${name} `))
    .first()
    .click();
  await expect(details(phone).getByRole('heading', { name, exact: true })).toBeVisible();
}

/** The names of what the map draws from a source, split by whether the filter leaves it bright. */
export async function namesOnMap(phone: Phone, sourceId: string) {
  const drawn = (await phone.map.rendered(sourceId)).map(({ properties }) => properties);
  const namesWith = (bright: number) =>
    [...new Set(drawn.filter((it) => it.name && it.bright === bright).map((it) => it.name))].sort();
  return { bright: namesWith(1), dimmed: namesWith(0) };
}
