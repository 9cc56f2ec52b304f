import fc from 'fast-check';
import { joinRecordLines } from '@/common/recordLines';
import { pageOf, parsePage } from '@/server/api/pages';

const answerOf = (values) =>
  Buffer.from(
    joinRecordLines(
      '[',
      values.map((value) => JSON.stringify(value)),
      ']',
    ),
  );

it('gives each record once and in order, in pages that are valid JSON', () => {
  const records = fc.array(fc.string({ unit: 'grapheme' }));
  const holds = fc.property(records, fc.integer({ min: 1, max: 60 }), (values, pageBytes) => {
    const pageAt = (index) => pageOf(answerOf(values), index + 1, pageBytes);

    const pages = Array.from({ length: pageAt(0).pageCount }, (_, index) => pageAt(index));

    expect(pages.flatMap((page) => JSON.parse(page.json))).toEqual(values);
  });

  fc.assert(holds, { seed: 1 });
});

it('gives an empty list for a page past the end', () => {
  expect(JSON.parse(pageOf(answerOf(['only']), 2).json)).toEqual([]);
});

it.each(['0', '1.5', 'last', ''])('refuses "%s" as a page', (page) => {
  expect(() => parsePage(page)).toThrow('"page" must be a whole number from 1 up.');
});
