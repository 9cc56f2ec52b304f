import { readFileSync } from 'node:fs';
import { feature, lineString } from '@turf/helpers';
import type { Feature } from 'geojson';
import * as topojson from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { STATE_LABELS } from '@/common/labels';
import { STATES } from '@/common/vocabulary';

type Atlas = Topology<{ states: GeometryCollection<{ name: string }> }>;

const atlas: Atlas = JSON.parse(readFileSync(require.resolve('us-atlas/states-10m.json'), 'utf8'));

export function stateOutlines(): Feature[] {
  return topojson.feature(atlas, atlas.objects.states).features.flatMap((state) => {
    const code = STATES.find((each) => STATE_LABELS[each] === state.properties.name);
    return code ? [feature(state.geometry, { STUSAB: code })] : [];
  });
}

/** The lines where two states meet, and the 49th parallel. */
export function borders(): Feature[] {
  const betweenStates = topojson.mesh(atlas, atlas.objects.states, (one, other) => one !== other);
  const withCanada = [-123.3, -105].map((longitude) => [longitude, 49]);
  return [
    feature(betweenStates, { boundary: 'administrative', admin_level: '4' }),
    lineString(withCanada, { boundary: 'administrative', admin_level: '2' }),
  ];
}
