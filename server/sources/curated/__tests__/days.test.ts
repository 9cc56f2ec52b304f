import { parseDays } from '../days';

describe('parseDays', () => {
  it.each([
    ['Daily', [0, 1, 2, 3, 4, 5, 6]],
    ['Thu-Mon', [0, 1, 4, 5, 6]],
    ['Fridays and weekends', [0, 5, 6]],
    ['Tues; Thurs.', [2, 4]],
    ['1 to 3', [1, 2, 3]],
  ])('reads "%s" as %j', (text, days) => {
    expect(parseDays(text)).toEqual(days);
  });
});
