import { joinRecordLines, splitRecordLines } from '../recordLines';

const records = ['{"id":"a"}', '{"id":"b"}'];

it('writes valid JSON', () => {
  expect(JSON.parse(joinRecordLines('[', records, ']'))).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it('gives back the envelope and each record', () => {
  const text = joinRecordLines('{"dataVersion":3,"features":[', records, ']}');

  expect(splitRecordLines(text)).toEqual({ envelope: { dataVersion: 3, features: [] }, records });
});

it('finds no record in an empty list', () => {
  expect(splitRecordLines(joinRecordLines('[', [], ']')).records).toEqual([]);
});

it('refuses an answer that was cut between two records', () => {
  expect(() => splitRecordLines('[\n{"id":"a"},\n')).toThrow();
});

it('keeps every record of an answer that is written in several pieces', () => {
  const numbers = Array.from({ length: 1234 }, (_, index) => index);

  expect(JSON.parse(joinRecordLines('[', numbers.map(String), ']'))).toEqual(numbers);
});
