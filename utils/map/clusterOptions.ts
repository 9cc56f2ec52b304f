import type { GeoJSONSourceSpecification } from '@maplibre/maplibre-react-native';
import type { MapSource } from '@/services/map';

type ClusterOptions = Pick<
  GeoJSONSourceSpecification,
  'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties'
>;

/** A source's clustering, in the style specification's words. */
export function clusterOptions(clustering: MapSource['clustering']): ClusterOptions {
  if (!clustering) return {};
  return {
    cluster: true,
    clusterRadius: clustering.radius,
    clusterMaxZoom: clustering.maxZoom,
    clusterProperties: Object.fromEntries(clustering.sums.map((name) => [name, sumOf(name)])),
  };
}

/** The long form, with `accumulated`. Given the short one, iOS yields "+" as the value. */
function sumOf(property: string): unknown[] {
  const value = ['get', property];
  return [['+', ['accumulated'], value], value];
}
