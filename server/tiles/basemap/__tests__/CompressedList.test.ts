import { CompressedList } from '../CompressedList';

it.each([0, 1, 32, 100])('gives back all of %d items, in order', (count) => {
  const items = Array.from({ length: count }, (_, index) => ({ name: `Cañon\n${index}` }));
  const list = new CompressedList();

  for (const item of items) list.add(item);

  expect(list.items()).toEqual(items);
});
