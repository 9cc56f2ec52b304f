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

  it.each([
    'Nordic loops, both groomed and ungroomed.',
    'Nordic skiers find groomed as well as backcountry trails.',
  ])('gives nothing where only some of the trails are groomed: %s', (sentence) => {
    expect(groomingIn([sentence])).toEqual({});
  });

  it("gives nothing for a neighbour's trails", () => {
    expect(groomingIn(['Otter Ski Area has groomed Nordic loops.'])).toEqual({});
  });
});
