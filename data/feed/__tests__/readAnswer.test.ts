import { z } from 'zod';
import { joinRecordLines } from '@/common/recordLines';
import { readPage } from '@/data/feed/readAnswer';

it('reads a long page in several slices that hold each record once, in order', () => {
  const records = Array.from({ length: 500 }, (_, index) => `${index}`.padEnd(1000, '.'));
  const text = joinRecordLines(
    '[',
    records.map((record) => JSON.stringify(record)),
    ']',
  );

  const slices = [...readPage(text, z.array(z.unknown()), z.string()).slices];

  expect(slices.length).toBeGreaterThan(5);
  expect(slices.flatMap((slice) => slice.items)).toEqual(records);
});
