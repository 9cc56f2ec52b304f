import { aboutSchema } from '@/common/about';
import { PASS_NAMES, PASSES } from '../passes';

describe('PASSES', () => {
  it('explains every pass that the import can name, in a form that the app reads', () => {
    const names = aboutSchema.shape.passes.parse(PASSES).map(({ name }) => name);

    expect(names).toEqual(Object.values(PASS_NAMES));
  });
});
