import type { Palette } from '@/constants/colors/types';
import { byZoom, type Expression, isSet } from '@/utils/map/expressions';
import { MAP_FONTS } from '@/utils/map/fonts';
import { haloedText } from '@/utils/map/labels';
import type { MapLevel, MapOverlay, OverlayLayer } from '@/utils/map/overlay';
import { themedImage } from '@/utils/map/themedImages';
import { BRIGHT_ON_TOP, dimmable, DIMMABLE_TEXT } from './dimming';

export type PlaceGroupId = 'destinations' | 'amenities' | 'businesses';

/** Places cluster only with their own group, so that a town's cafés never swallow a sno-park. */
type PlaceGroup = {
  id: PlaceGroupId;
  namesLevel: MapLevel;
  /** From further out, only matches of a filter and closed places show. */
  minZoom: number;
  namesMinZoom: number;
  clusterRadius: number;
  clusterMaxZoom: number;
};

const isCluster: Expression = ['has', 'point_count'];
const MARKER_SIZE = byZoom({ 5: 0.62, 9: 0.8, 12: 1 });
/** Matches go over the rest, and among equals sno-parks and trailheads do. */
const WEIGHT: Expression = ['+', ['*', 2, ['get', 'bright']], ['get', 'isAccess']];

function isInSight({ minZoom }: PlaceGroup): Expression {
  return ['any', ['>=', ['zoom'], minZoom], isSet('match'), isSet('emergency')];
}

function markers(group: PlaceGroup): OverlayLayer {
  return {
    id: `${group.id}-markers`,
    type: 'symbol',
    level: group.id,
    filter: ['all', ['!', isCluster], isInSight(group)],
    layout: {
      'icon-image': ['get', 'marker'],
      'icon-size': MARKER_SIZE,
      'icon-allow-overlap': true,
      'icon-padding': [0],
      'symbol-sort-key': WEIGHT,
    },
    paint: { 'icon-opacity': dimmable() },
  };
}

/** A cluster counts its bright places: all of them, or under a filter those that match. */
function clusters(group: PlaceGroup, colors: Palette): OverlayLayer {
  return {
    id: `${group.id}-clusters`,
    type: 'symbol',
    level: group.id,
    filter: ['all', isCluster, isInSight(group)],
    layout: {
      'icon-image': themedImage(`${group.id}-cluster`, colors),
      'icon-size': ['step', ['get', 'bright'], 0.55, 1, 0.85, 10, 1, 100, 1.2],
      'icon-allow-overlap': true,
      'icon-padding': [0],
      'text-field': ['case', isSet('bright'), ['to-string', ['get', 'bright']], ''],
      'text-font': MAP_FONTS.bold,
      'text-size': group.id === 'destinations' ? 13 : 12,
      'text-allow-overlap': true,
      'symbol-sort-key': BRIGHT_ON_TOP,
    },
    paint: {
      'icon-opacity': dimmable(),
      'text-color': group.id === 'destinations' ? colors.map.blueBlaze : colors.map.onMarker,
    },
  };
}

/** On the shoulder of a closed place, and of a cluster that holds an emergency closure. */
function closureBadges(group: PlaceGroup, colors: Palette): OverlayLayer {
  const isNamed: Expression = ['>=', ['zoom'], group.namesMinZoom];
  return {
    id: `${group.id}-badges`,
    type: 'symbol',
    level: group.id,
    filter: ['any', isSet('emergency'), ['all', isSet('seasonal'), ['!', isCluster], isNamed]],
    layout: {
      'icon-image': themedImage('closure-badge', colors),
      'icon-size': 0.66,
      'icon-offset': [17, -17],
      'icon-allow-overlap': true,
    },
  };
}

function names(group: PlaceGroup, colors: Palette): OverlayLayer {
  const isMain = group.id === 'destinations';
  return {
    id: `names-of-${group.id}`,
    type: 'symbol',
    level: group.namesLevel,
    minzoom: group.namesMinZoom,
    filter: ['!', isCluster],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': isMain ? MAP_FONTS.bold : MAP_FONTS.regular,
      'text-size': isMain ? 12.5 : 11.5,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      // Any nearer, and a name would collide with its own marker.
      'text-radial-offset': isMain ? 1.75 : 1.45,
      'text-justify': 'auto',
      'text-max-width': 8,
      'text-padding': 0,
      'symbol-sort-key': ['-', 0, WEIGHT],
    },
    paint: { ...haloedText(colors.text, colors), 'text-opacity': DIMMABLE_TEXT },
  };
}

function overlayOf(group: PlaceGroup): MapOverlay {
  return {
    id: group.id,
    clustering: {
      radius: group.clusterRadius,
      maxZoom: group.clusterMaxZoom,
      sums: ['bright', 'match', 'emergency', 'seasonal'],
    },
    layers: (colors) => [
      names(group, colors),
      markers(group),
      clusters(group, colors),
      closureBadges(group, colors),
    ],
  };
}

/** Sno-parks, trailheads, ski areas, sled hills, rinks and events. */
export const DESTINATIONS = overlayOf({
  id: 'destinations',
  namesLevel: 'destination-names',
  minZoom: 0,
  namesMinZoom: 8,
  clusterRadius: 44,
  clusterMaxZoom: 9,
});

/** Facilities, snow stations and summer trailheads. */
export const AMENITIES = overlayOf({
  id: 'amenities',
  namesLevel: 'amenity-names',
  minZoom: 9,
  namesMinZoom: 12,
  clusterRadius: 26,
  clusterMaxZoom: 12,
});

export const BUSINESSES = overlayOf({
  id: 'businesses',
  namesLevel: 'business-names',
  minZoom: 10,
  namesMinZoom: 13,
  clusterRadius: 50,
  clusterMaxZoom: 14,
});
