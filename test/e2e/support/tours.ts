import { expect } from '@playwright/test';
import { bboxCenter, bboxOf } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import type { Phone } from './phone';

/** One of the large numbers in the planner's or navigation's panel. */
export const figure = (phone: Phone, label: string) => phone.page.getByLabel(`${label}: `);

export async function milesIn(phone: Phone, label: string) {
  const text = await figure(phone, label).innerText();
  return text.includes(' mi') ? parseFloat(text) : 0;
}

/** Long-presses the first position and taps the others, each with the map centred on it. */
export async function drawTour(phone: Phone, [start, ...others]: Position[]) {
  await phone.map.jumpTo(start, 14);
  await expect.poll(() => phone.map.rendered('winter-lines'), { timeout: 120_000 }).not.toEqual([]);
  await phone.map.longPress(start);
  await expect(phone.text('Where to?')).toBeVisible();
  for (const position of others) {
    await phone.map.jumpTo(position, 14);
    await phone.map.tap(position);
  }
  await expect(figure(phone, 'Waypoints')).toContainText(String(others.length + 1));
  await expect(phone.button('Save tour')).toBeEnabled();
}

/** Puts the positions in the part of the map that the planner's panel leaves open. */
export async function lookAtTour(phone: Phone, coordinates: Position[], zoom: number) {
  await phone.map.jumpTo(bboxCenter(bboxOf({ type: 'LineString', coordinates })), zoom);
  await phone.map.pan(0, -phone.page.viewportSize()!.height / 10);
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
