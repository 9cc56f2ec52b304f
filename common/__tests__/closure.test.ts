import { aClosure } from '@/test/builders/feed';
import { closureSchema, isInForce } from '../closure';

describe('isInForce', () => {
  it('is not in force before it starts', () => {
    const closure = aClosure({ startsAt: '2027-01-09T08:00:00Z' });

    expect(isInForce(closure, new Date('2027-01-09T07:59:59Z'))).toBe(false);
  });

  it('is in force at the moment it starts', () => {
    const closure = aClosure({ startsAt: '2027-01-09T08:00:00Z' });

    expect(isInForce(closure, new Date('2027-01-09T08:00:00Z'))).toBe(true);
  });

  it('is over at the moment it ends', () => {
    const closure = aClosure({ endsAt: '2027-03-01T08:00:00Z' });

    expect(isInForce(closure, new Date('2027-03-01T08:00:00Z'))).toBe(false);
  });

  it('stays in force when it has no end', () => {
    expect(isInForce(aClosure({ endsAt: null }), new Date('2040-01-01T00:00:00Z'))).toBe(true);
  });
});

describe('closureSchema', () => {
  it('reads an unknown type as an emergency', () => {
    expect(closureSchema.parse({ ...aClosure(), type: 'wildlife' }).type).toBe('emergency');
  });

  it('reads an unknown audience as everyone', () => {
    expect(closureSchema.parse({ ...aClosure(), closedTo: 'drones' }).closedTo).toBe('everyone');
  });

  it('keeps a closure whose link is not a web address', () => {
    const closure = closureSchema.parse({ ...aClosure({ id: 'c1' }), url: 'javascript:alert(1)' });

    expect(closure).toMatchObject({ id: 'c1', url: undefined });
  });
});
