import { groomingIn } from '../grooming';

describe('groomingIn', () => {
  it('tells the trails of two sports apart in one sentence', () => {
    const grooming = groomingIn(['It has groomed snowmobile trails and ungroomed ski trails.']);

    expect(grooming).toEqual({ snowmobile: 'groomed_snowmobile', nordic_ski: 'ungroomed' });
  });

  it('gives classic and skate where there is a skate lane', () => {
    expect(
      groomingIn(['Nordic loops are groomed daily.', 'All have a skate lane.']).nordic_ski,
    ).toBe('multi');
  });

  it('gives nothing where only some of the trails are groomed', () => {
    expect(groomingIn(['Nordic loops, both groomed and ungroomed.'])).toEqual({});
  });

  it("gives nothing for a neighbour's trails", () => {
    expect(groomingIn(['Otter Ski Area has groomed Nordic loops.'])).toEqual({});
  });
});
