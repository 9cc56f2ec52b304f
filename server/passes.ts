import type { Pass } from '@/common/about';

/** Every pass that the import can name, as `passRequired` spells it. */
export const PASS_NAMES = {
  washington: 'Washington Sno-Park permit',
  washingtonGroomed: 'Washington Sno-Park permit with Special Groomed Trails permit',
  oregon: 'Oregon Sno-Park permit',
  idaho: "Idaho Park N' Ski permit",
  northwestForest: 'Northwest Forest Pass',
  discover: 'Discover Pass',
  siteFee: 'Day-use fee or trail pass',
} as const;

const WASHINGTON_PAGE = 'https://parks.state.wa.us/130/Winter-recreation';

/** The day on which these facts were gathered. A price says when it was last seen. */
const asOf = '2027-01-07';

export const PASSES: Pass[] = [
  {
    name: PASS_NAMES.washington,
    summary: 'Lets one vehicle park at Washington’s sno-parks. Alpine resorts do not ask for it.',
    season:
      'Sold November 1 to April 30. Some lots ask for it from November 1, others from December 1.',
    price: '$25 a day or $50 a season (2021)',
    alternatives: [
      'Oregon and Idaho permits do not count in Washington.',
      'A Washington snowmobile registration comes with a permit for the tow vehicle.',
      'You need no Discover Pass at a sno-park, and its free days do not waive this permit.',
      'At a few groomed Nordic lots, such as Hyak, a season permit also needs the Special Groomed Trails permit.',
    ],
    url: WASHINGTON_PAGE,
    asOf,
  },
  {
    name: PASS_NAMES.washingtonGroomed,
    summary:
      'An addition to the season permit at the most often groomed lots. In 2019 they were Cabin Creek, Chiwawa, Crystal Springs, Hyak, Lake Easton, Lake Wenatchee, Mount Spokane and Nason Ridge.',
    season: 'Sold November 1 to April 30.',
    price: '$70 on top of the $50 season permit (2021)',
    alternatives: [
      'A one-day Washington Sno-Park permit is enough by itself.',
      'Oregon and Idaho permits do not count in Washington.',
    ],
    url: WASHINGTON_PAGE,
    asOf,
  },
  {
    name: PASS_NAMES.oregon,
    summary: 'Lets one vehicle use Oregon’s signed winter parking, at some alpine resorts too.',
    season: 'November 1 to April 30.',
    price: '$4 a day, $9 for three days or $25 a season (2020). Shops may add a fee.',
    alternatives: [
      "An Idaho Park N' Ski permit counts in Oregon. Idaho says so of its annual permit.",
      'This permit also counts in Idaho and California.',
      'A Washington permit does not count in Oregon, nor this one in Washington.',
    ],
    url: 'https://www.oregon.gov/odot/dmv/pages/vehicle/sno_park_permits.aspx',
    asOf,
  },
  {
    name: PASS_NAMES.idaho,
    summary: 'Lets one vehicle park at the Nordic areas in Idaho’s program, 14 of them in 2024.',
    season: 'November 15 to April 30.',
    price: '$7.50 for three days or $25 a season (2017)',
    alternatives: [
      'An Oregon Sno-Park permit counts in Idaho, and the annual Idaho permit in Oregon.',
      'A Washington permit and the Idaho State Parks Passport do not count.',
    ],
    url: 'https://parksandrecreation.idaho.gov/activities/xc-skiing/park-n-ski-in-idaho/',
    asOf,
  },
  {
    name: PASS_NAMES.northwestForest,
    summary: 'Pays the day-use fee at Forest Service sites in Washington and Oregon.',
    season: 'All year.',
    price: '$5 a day or $30 a year (undated)',
    alternatives: [
      'An Interagency (America the Beautiful) pass counts in its place.',
      'It does not count at sno-parks. One lot can need this pass in summer and a Sno-Park permit in winter.',
    ],
    url: 'https://www.fs.usda.gov/r06/passes',
    asOf,
  },
  {
    name: PASS_NAMES.discover,
    summary: 'Lets one vehicle park in Washington’s state parks, state forests and wildlife areas.',
    season: 'All year.',
    price: '$45 a year (2025)',
    alternatives: ['At a sno-park you need the Sno-Park permit and not this pass.'],
    url: 'https://discoverpass.wa.gov',
    asOf,
  },
  {
    name: PASS_NAMES.siteFee,
    summary: 'The site, or the club that grooms its trails, charges a fee of its own.',
    season: 'Set by each site.',
    price: null,
    alternatives: ['The place’s web page or its manager can say which other passes count.'],
    url: null,
    asOf,
  },
];
