import { bboxContains } from '@/common/bbox';
import { at } from '@/test/builders/shapes';
import { openMap } from '@/test/support/openMap';
import { draw } from '@/test/support/renderTours';

it('asks for the roads around a waypoint, so that the route can follow them', async () => {
  const { phone, stores, goOnline } = await openMap();
  const loadSummerFeatures = jest.fn(async () => true);
  stores.feed.setState({ loadSummerFeatures });
  await goOnline();

  await draw(phone, '0,0');

  const boxes = loadSummerFeatures.mock.calls.map(([bbox]) => bbox);
  expect(boxes.some((bbox) => bboxContains(bbox, at(0, 0)))).toBe(true);
});
