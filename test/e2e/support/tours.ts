import { expect } from '@playwright/test';
import { bboxOf } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import type { Phone } from './phone';

const FIRST_SYNC_MS = 4 * 60_000;

/** One of the large numbers in the planner's or navigation's panel. */
export const figure = (phone: Phone, label: string) => phone.page.getByLabel(`${label}: `);

export async function milesIn(phone: Phone, label: string) {
  const text = await figure(phone, label).innerText();
  return /\smi/.test(text) ? parseFloat(text) : 0;
}

/** Puts a position a little above the middle of the screen, which a panel may reach up to. */
function lookAt(phone: Phone, [lon, lat]: Position) {
  return phone.map.jumpTo([lon, lat - 0.004], 14);
}

export async function findTrailsAt(phone: Phone, position: Position) {
  await lookAt(phone, position);
  await expect
    .poll(() => phone.map.rendered('winter-lines'), { timeout: FIRST_SYNC_MS })
    .not.toEqual([]);
}

/** Long-presses the first position and taps the others. */
export async function drawTour(phone: Phone, [start, ...others]: Position[]) {
  await findTrailsAt(phone, start);
  await phone.map.longPress(start);
  await expect(phone.text('Where to?')).toBeVisible();
  for (const [index, position] of others.entries()) {
    await lookAt(phone, position);
    await phone.map.tap(position);
    await expect(figure(phone, 'Waypoints')).toContainText(String(index + 2));
    await expect(phone.button('Save tour')).toBeEnabled();
  }
}

/** Puts the positions in the part of the map that the planner's panel leaves open. */
export async function lookAtTour(phone: Phone, coordinates: Position[], zoom: number) {
  const [west, south, east] = bboxOf({ type: 'LineString', coordinates });
  await phone.map.jumpTo([(west + east) / 2, south], zoom);
}

export async function returnToStart(phone: Phone) {
  await phone.tap('Waypoints');
  await phone.tap('Return to start');
  await phone.tap('Close');
}

export async function saveTour(phone: Phone, name: string) {
  await phone.tap('Save tour');
  await phone.page.getByLabel('Tour name').fill(name);
  await phone.tap(/^Save( anyway)?$/);
  await expect(phone.button(`Options for ${name}`)).toBeVisible();
}

/** One GPS fix at each position. */
export async function walk(phone: Phone, positions: Position[]) {
  for (const position of positions) await phone.flip({ position });
}

/** Four fixes that lead some 400 m west of a position. */
export function strayingWestOf([lon, lat]: Position): Position[] {
  return [0.002, 0.003, 0.004, 0.005].map((degrees) => [lon - degrees, lat]);
}
