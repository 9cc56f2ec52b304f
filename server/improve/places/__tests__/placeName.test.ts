import { aSite } from '@/test/builders/recreation';
import { placeName } from '../placeName';

describe('placeName', () => {
  it.each([
    'MARTEN',
    'MARTEN SP',
    'MARTEN SP/TH',
    'Sno-Park: Marten',
    'Marten Sno-Park/Trailhead',
    'Marten Trailhead / Sno-Park',
    'MARTEN CAMPGROUND AND SNOWPARK',
    'MARTEN SNOWMOBILE AREA',
  ])('calls the sno-park "%s" Marten Sno-Park', (name) => {
    expect(placeName(aSite({ name }), 'snopark')).toBe('Marten Sno-Park');
  });

  it.each([
    ['Marten Snow Park (Upper)', 'snopark', 'Marten Sno-Park (Upper)'],
    ['MARTEN PARK AND SKI LOT', 'snopark', "Marten Park N' Ski"],
    ['MARTEN SNOPLAY AREA', 'snow_play', 'Marten Snow Play Area'],
    ['MARTEN CR (EAST)', 'trailhead', 'Marten Creek Trailhead (East)'],
    ['Trailhead: Marten Lake', 'trailhead', 'Marten Lake Trailhead'],
    ['Marten Warming Shelter Snowpark', 'shelter', 'Marten Warming Shelter'],
    ['MARTEN RIDGE L.O.', 'rental_cabin', 'Marten Ridge Lookout'],
    ['MARTEN HWY JUNCT.', 'trailhead', 'Marten Highway Junction Trailhead'],
    ['MARTEN LOOP TRAIL', 'trailhead', 'Marten Loop Trailhead'],
    ['Marten Trailhead (south si', 'trailhead', 'Marten Trailhead'],
    ['Marten Guard Station - Rental Cabin', 'rental_cabin', 'Marten Guard Station'],
  ] as const)('calls "%s", a %s, "%s"', (name, role, expected) => {
    expect(placeName(aSite({ name }), role)).toBe(expected);
  });
});
