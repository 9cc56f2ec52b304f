import type { MarkedKind } from './markers';

/** The layers that the user can switch off, in the order of the layers sheet. */
export const LAYER_LABELS = {
  winterTrails: 'Winter trails',
  summer: 'Summer roads and trails',
  access: 'Sno-parks and trailheads',
  areas: 'Recreation areas',
  facilities: 'Facilities',
  stations: 'Snow stations',
  businesses: 'Businesses',
  events: 'Events',
};

export type LayerSwitch = keyof typeof LAYER_LABELS;
export type ShownLayers = Record<LayerSwitch, boolean>;

export const SWITCH_OF_KIND: Record<MarkedKind, LayerSwitch> = {
  snopark: 'access',
  trailhead: 'access',
  area: 'areas',
  facility: 'facilities',
  station: 'stations',
  business: 'businesses',
  event: 'events',
};
