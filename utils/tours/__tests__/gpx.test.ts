import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { aLeg, aTour } from '@/test/builders/tours';
import { gpxFile } from '@/utils/tours/gpx';

/** The `Char` production of XML 1.0. */
const ONLY_XML_CHARACTERS = /^[\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]*$/u;

function gpxOf(tour) {
  return new XMLParser({ ignoreAttributes: false, parseTagValue: false }).parse(
    gpxFile(tour).contents,
  ).gpx;
}

it('declares GPX 1.1', () => {
  expect(gpxOf(aTour())).toMatchObject({
    '@_version': '1.1',
    '@_creator': 'Snowblaze',
    '@_xmlns': 'http://www.topografix.com/GPX/1/1',
  });
});

it('puts its elements in the order of the schema', () => {
  expect(Object.keys(gpxOf(aTour())).slice(0, 3)).toEqual(['metadata', 'wpt', 'trk']);
});

it('holds every point of the route as one track', () => {
  const tour = aTour({ legs: [aLeg('Out', '0,0 0,1112'), aLeg(null, '0,1112 0,2224')] });

  expect(gpxOf(tour).trk.trkseg.trkpt).toEqual([
    { '@_lat': '44.00000', '@_lon': '-121.60000' },
    { '@_lat': '44.01000', '@_lon': '-121.60000' },
    { '@_lat': '44.02000', '@_lon': '-121.60000' },
  ]);
});

it.each(['Tom & Jo’s <b>"loop"</b>', ']]></name><x>', '&amp; 雪 🎿'])(
  'keeps the name %s as text',
  (name) => {
    expect(gpxOf(aTour({ name })).trk.name).toBe(name);
  },
);

it('is well-formed whatever the name holds', () => {
  const awkward = fc.constantFrom(...'<>&"\'\0\b\n\u001B\uFFFF', '\uD83C', '\uDFBF', ']]>');
  const anyName = fc
    .array(fc.oneof(awkward, fc.string({ unit: 'binary' })))
    .map((pieces) => pieces.join(''));

  const isWellFormed = fc.property(anyName, (name) => {
    const { contents } = gpxFile(aTour({ name }));
    expect(XMLValidator.validate(contents)).toBe(true);
    expect(contents).toMatch(ONLY_XML_CHARACTERS);
  });

  fc.assert(isWellFormed, { seed: 1 });
});

it.each([
  ['Ridge loop', 'Ridge loop.gpx'],
  ['../up/down: 50%?', 'up down 50.gpx'],
  ['Crête\0雪', 'Crête 雪.gpx'],
  ['🎿..', 'Tour.gpx'],
])('makes the name %p the file %p', (name, fileName) => {
  expect(gpxFile(aTour({ name })).name).toBe(fileName);
});
