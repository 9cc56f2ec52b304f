import { curatedFolder } from '@/test/support/curatedFolder';
import { readCurated } from '../readCurated';

const BEND = '44.06,-121.31';
const MCCALL = '44.91,-116.1';

async function eventAt(position: string, starts: string, ends: string) {
  const sheet = `id,name,organizer,latitude,longitude,starts,ends\n1,Fox Loppet,Fox Club,${position},"${starts}","${ends}"`;
  const { events } = await readCurated(curatedFolder('events.csv', sheet));
  return events[0];
}

describe('events.csv', () => {
  it('gives a feature with its event and the weekdays on which it runs', async () => {
    expect(await eventAt(BEND, '2027-01-16 09:00', '2027-01-17 15:00')).toMatchObject({
      id: 'event-1',
      kind: 'event',
      name: 'Fox Loppet',
      daysOpen: [0, 6],
      event: {
        featureId: 'event-1',
        startsAt: '2027-01-16T17:00:00.000Z',
        endsAt: '2027-01-17T23:00:00.000Z',
        organizer: 'Fox Club',
      },
    });
  });

  it('takes times as local to the place', async () => {
    expect((await eventAt(MCCALL, '1/16/2027 9:00 AM', '')).event?.startsAt).toBe(
      '2027-01-16T16:00:00.000Z',
    );
  });

  it.each([
    ['a date alone at the end of that day', '1/17/2027', '2027-01-18T08:00:00.000Z'],
    ['a time alone on the first day', '3:30 PM', '2027-01-16T23:30:00.000Z'],
    ['no end at the end of the first day', '', '2027-01-17T08:00:00.000Z'],
  ])('ends with %s', async (_, ends, endsAt) => {
    expect((await eventAt(BEND, '1/16/2027 9:00 AM', ends)).event?.endsAt).toBe(endsAt);
  });

  it('refuses an end before the start', async () => {
    await expect(eventAt(BEND, '1/16/2027 9:00', '1/15/2027')).rejects.toThrow(
      'events.csv, row 2, column "ends": must be after the start',
    );
  });
});
