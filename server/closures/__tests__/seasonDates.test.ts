import { readPeriods } from '../seasonDates';

const read = (dates) => readPeriods(dates).map(({ first, last }) => `${first}-${last}`);

it.each([
  ['04/01-11/30', ['04/01-11/30']],
  ['10/16-09/24', ['10/16-09/24']],
  ['04/01-09/27,10/14-11/30', ['04/01-09/27', '10/14-11/30']],
  ['01/01-10/11    10/22-12/31', ['01/01-10/11', '10/22-12/31']],
  ['06/01 - 9/30', ['06/01-09/30']],
  ['4/1 – 6/30; 8/1 to 9/5', ['04/01-06/30', '08/01-09/05']],
  ['07/01-02/29', ['07/01-02/29']],
  ['Yearlong', ['01/01-12/31']],
])('reads "%s"', (dates, periods) => {
  expect(read(dates)).toEqual(periods);
});

it('takes the 31st of a shorter month as its last day', () => {
  expect(read('05/01-11/31')).toEqual(['05/01-11/30']);
});

it.each(['04/01-12/33', '13/01-12/31', '04/00-11/30', '04/01', 'open', ''])(
  'cannot read "%s"',
  (dates) => {
    expect(readPeriods(dates)).toBeNull();
  },
);

it.each(['04/01-09/27,10/14-', '04/01-11/30 except hunting season', '04/01-11/300'])(
  'does not settle for the readable part of "%s"',
  (dates) => {
    expect(readPeriods(dates)).toBeNull();
  },
);
