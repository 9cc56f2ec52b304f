import { nameProblem } from '@/utils/tours/tour';

it.each(['A', 'x'.repeat(60), '🎿'.repeat(60), `  ${'x'.repeat(60)}  `])(
  'takes a name of 1 to 60 characters: %s',
  (name) => {
    expect(nameProblem(name)).toBeNull();
  },
);

it.each(['', '   '])('asks for a name in place of %p', (name) => {
  expect(nameProblem(name)).toBe('Give the tour a name.');
});

it('refuses a name of 61 characters', () => {
  expect(nameProblem('x'.repeat(61))).toBe('Use 60 characters or fewer.');
});
