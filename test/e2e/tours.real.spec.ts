import { readFile } from 'node:fs/promises';
import { XMLParser } from 'fast-xml-parser';
import type { Position } from '@/common/geometry';
import { MeasuredLine } from '@/utils/geometry/MeasuredLine';
import type { Phone } from './support/phone';
import { downloadRegion } from './support/regions';
import { SWAMPY_LAKES_SNO_PARK, SWAMPY_SHELTER, SWEDE_RIDGE_SHELTER } from './support/swampyLakes';
import { expect, test } from './support/test';
import {
  drawTour,
  findTrailsAt,
  figure,
  milesIn,
  returnToStart,
  saveTour,
  strayingWestOf,
  walk,
} from './support/tours';

const FIXES_ROUND_THE_LOOP = 60;

async function exportedTrack(phone: Phone, name: string): Promise<Position[]> {
  const download = phone.page.waitForEvent('download');
  await phone.tap(`Options for ${name}`);
  await phone.tap('Export GPX');
  const xml = await readFile(await (await download).path());
  const { gpx } = new XMLParser({ ignoreAttributes: false, parseAttributeValue: true }).parse(xml);
  return gpx.trk.trkseg.trkpt.map((point) => [point['@_lon'], point['@_lat']]);
}

test('a loop from Swampy Lakes Sno-Park is planned, walked, left and rejoined in airplane mode', async ({
  phone,
}) => {
  test.slow();
  await phone.launch({ location: 'granted', position: SWAMPY_LAKES_SNO_PARK });
  await findTrailsAt(phone, SWAMPY_LAKES_SNO_PARK);
  await downloadRegion(phone, 'Central Oregon');
  await phone.relaunch({ airplaneMode: true });

  await drawTour(phone, [SWAMPY_LAKES_SNO_PARK, SWAMPY_SHELTER, SWEDE_RIDGE_SHELTER]);
  await returnToStart(phone);
  await expect(figure(phone, 'Climb')).toContainText(/\d\sft/);
  await saveTour(phone, 'Swampy loop');
  const track = new MeasuredLine(await exportedTrack(phone, 'Swampy loop'));
  const fixes = track.evenPositions(FIXES_ROUND_THE_LOOP);
  const quarter = FIXES_ROUND_THE_LOOP / 4;

  await test.step('it counts down from the full length', async () => {
    await phone.tap(/^Swampy loop/);
    await expect(phone.text(/^On route/)).toBeVisible();
    const fullMiles = await milesIn(phone, 'To go');
    expect(fullMiles).toBeGreaterThan(6);
    await walk(phone, fixes.slice(0, quarter + 1));
    await expect(phone.text(/^On route · Swampy/)).toBeVisible();
    await expect.poll(() => milesIn(phone, 'To go')).toBeCloseTo(fullMiles * 0.75, 0);
  });

  await test.step('straying alerts once, and coming back clears it', async () => {
    await walk(phone, strayingWestOf(fixes[quarter]));
    await expect(phone.text(/^Off route/)).toBeVisible();
    await walk(phone, fixes.slice(quarter, 3 * quarter));
    await expect(phone.text(/^On route/)).toBeVisible();
    expect((await phone.effects()).haptics.filter((feel) => feel === 'warning')).toHaveLength(1);
  });

  await test.step('Back to trailhead leads to the sno-park', async () => {
    await phone.tap('Back to trailhead');
    await phone.tap(/^Start of the tour/);
    await expect(phone.text('Back to Swampy Lakes Sno-Park')).toBeVisible();
    await walk(phone, fixes.slice(3 * quarter));
    await expect(phone.text('You have arrived')).toBeVisible();
  });

  await phone.tap('End');
  await expect.poll(() => phone.effects()).toMatchObject({ keepAwake: [], gpsWatchers: 0 });
});
