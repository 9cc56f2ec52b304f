import { climbLeftM, climbM } from '@/utils/terrain/climb';

it('adds up the rises and leaves out the descents', () => {
  expect(climbM([100, 150, 120, 160, 90])).toBe(90);
});

it('counts a long gentle rise whose every step is small', () => {
  expect(climbM([100, 102, 104, 106, 108, 110])).toBe(10);
});

it('does not count the noise of level ground', () => {
  expect(climbM([100, 102, 99, 103, 100, 102])).toBe(0);
});

it('does not count a small dip within a rise twice', () => {
  expect(climbM([100, 120, 118, 140])).toBe(40);
});

it.each([
  [0, 100],
  [0.25, 50],
  [0.5, 0],
  [1, 0],
])('at %p of the way over a hill, %p m of its climb are left', (shareDone, leftM) => {
  expect(climbLeftM([100, 200, 100], shareDone)).toBe(leftM);
});
