import { withUnitsTied } from '../phrases';

it('ties a figure to its unit', () => {
  expect(withUnitsTied('2 mi · Climb 1,145 ft')).toBe('2\u00a0mi · Climb 1,145\u00a0ft');
});

it('leaves a line free to end after any other figure', () => {
  expect(withUnitsTied('9 matches')).toBe('9 matches');
});
