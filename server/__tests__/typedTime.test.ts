import { parseTypedTime } from '../typedTime';

const inUtc = (text: string) => parseTypedTime(text, 'America/Los_Angeles').time.toUTC().toISO();

describe('parseTypedTime', () => {
  it.each([
    '2027-02-06 14:00',
    '2027-02-06T14:00:00',
    '2027-02-06T22:00:00Z',
    '2027-02-06T15:00:00-07:00',
    '2/6/2027 2:00 PM',
    '2/6/27 14:00',
    'Feb 6, 2027 2pm',
    'Saturday, February 6, 2027 2:00 PM',
  ])('reads "%s" as two in the afternoon of February 6', (text) => {
    expect(inUtc(text)).toBe('2027-02-06T22:00:00.000Z');
  });

  it('starts a date alone at local midnight', () => {
    expect(inUtc('7/4/2027')).toBe('2027-07-04T07:00:00.000Z');
  });

  it.each(['16/01/2027', '05.02.2027'])('refuses the day-first date %s', (text) => {
    expect(() => inUtc(text)).toThrow('must have the month first');
  });

  it.each([
    '2/30/2027',
    'Feb 6',
    'February 2027',
    'tomorrow',
    '46423',
    '2/6/2027 25:00',
    '2/6/2027 or so',
    '2027-13-01',
  ])('refuses "%s"', (text) => {
    expect(() => inUtc(text)).toThrow('is not a date');
  });
});
