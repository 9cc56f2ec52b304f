type SourceFacts = { name: string; credit: string; licence: string; givesClosures?: true };

const FOREST_SERVICE = { credit: 'US Forest Service', licence: 'Public domain' };
const USGS = { credit: 'US Geological Survey', licence: 'Public domain' };
const CENSUS = { credit: 'US Census Bureau', licence: 'Public domain' };

/** Every source, by the name of its folder in `SOURCES_DIR`. */
export const SOURCES = {
  'usfs-trails': { name: 'National forest trails', ...FOREST_SERVICE, givesClosures: true },
  'usfs-roads': { name: 'Forest roads and their seasons', ...FOREST_SERVICE, givesClosures: true },
  'usfs-motor-trails': {
    name: 'Motor trails and their seasons',
    ...FOREST_SERVICE,
    givesClosures: true,
  },
  'usfs-sites': { name: 'Recreation sites', ...FOREST_SERVICE, givesClosures: true },
  'usfs-recreation-areas': { name: 'Recreation areas', ...FOREST_SERVICE },
  'usfs-recreation-activities': { name: 'Recreation activities', ...FOREST_SERVICE },
  'usfs-forests': { name: 'National forest boundaries', ...FOREST_SERVICE },
  'usfs-wilderness': { name: 'Wilderness boundaries', ...FOREST_SERVICE },
  'usfs-forest-orders': {
    name: 'Forest orders in southern Idaho',
    ...FOREST_SERVICE,
    givesClosures: true,
  },
  'usfs-fire-closures': {
    name: 'Fire closures in Washington and Oregon',
    ...FOREST_SERVICE,
    givesClosures: true,
  },
  'nps-trails': {
    name: 'National park trails',
    credit: 'National Park Service',
    licence: 'Public domain',
  },
  'padus-parks': { name: 'National and state parks', ...USGS },
  'snotel-stations': {
    name: 'SNOTEL snow stations',
    credit: 'Natural Resources Conservation Service',
    licence: 'Public domain',
  },
  'avalanche-zones': {
    name: 'Avalanche forecast zones',
    credit: 'National Avalanche Center',
    licence: 'Offered for third-party use',
  },
  'census-states': { name: 'State outlines', ...CENSUS },
  osm: {
    name: 'Ski trails, ski areas and businesses',
    credit: '© OpenStreetMap contributors',
    licence: 'Open Database License',
  },
  basemap: {
    name: 'Base map',
    credit:
      '© OpenStreetMap contributors, US Census Bureau, US Geological Survey, Government of Canada',
    licence: 'Open Database License, public domain and Open Government Licence – Canada',
  },
  land: { name: 'Coastline', ...CENSUS },
  terrain: { name: 'Terrain (3DEP)', ...USGS },
  curated: {
    name: 'Added places, corrections and events',
    credit: 'Snowblaze',
    licence: 'As credited on each place',
  },
} satisfies Record<string, SourceFacts>;

export type SourceId = keyof typeof SOURCES;

export const SOURCE_IDS = Object.keys(SOURCES) as SourceId[];
