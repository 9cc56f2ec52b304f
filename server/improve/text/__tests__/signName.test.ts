import { signName } from '../signName';

describe('signName', () => {
  it.each([
    ['MCKENZIE PASS', 'McKenzie Pass'],
    ["O'BRIEN'S LOOP", "O'Brien's Loop"],
    ['LAKE OF THE PINES', 'Lake of the Pines'],
    ['THE 3RD BENCH', 'The 3rd Bench'],
    ['ALDER/BIRCH (UPPER)', 'Alder/Birch (Upper)'],
  ])('writes %s as %s', (raw, name) => {
    expect(signName(raw)).toBe(name);
  });

  it('keeps initials and codes in capitals', () => {
    expect(signName('ATV AND XC ROUTE 46A')).toBe('ATV and XC Route 46A');
  });

  it('spells out what the agency shortened', () => {
    expect(signName('ALDER CR. SNOMO T.H.')).toBe('Alder Creek Snowmobile Trailhead');
  });

  it('writes Mt with no full stop', () => {
    expect(signName('MT. HOOD')).toBe('Mt Hood');
  });

  it.each(['ALDER SNOWPARK', 'Alder Snow Park', 'Alder sno-park'])(
    'reads %s as a sno-park',
    (raw) => {
      expect(signName(raw)).toBe('Alder Sno-Park');
    },
  );

  it('leaves the case of a name that is not all capitals', () => {
    expect(signName("Coeur d'Alene  IDPR lot")).toBe("Coeur d'Alene IDPR lot");
  });
});
