import specification from '@maplibre/maplibre-gl-style-spec/dist/latest.json';
import { type AnyLayer, expressionsIn, expressionsOf } from './expressionsIn';

/** The releases of MapLibre Native that this version of its React Native wrapper brings. */
export const PINNED = { wrapper: '11.5.1', android: '13.6.1', ios: '6.31.0' };

type Since = { android?: string; ios?: string };
type Entry = { 'sdk-support'?: Record<string, Since>; values?: Record<string, Entry> };

const SPEC = specification as unknown as Record<string, Record<string, Entry>>;
const OPERATORS = specification.expression_name.values as Record<string, Entry>;
const READS_DATA = ['get', 'has', 'id', 'geometry-type', 'properties', 'feature-state'];

/** The table gives a first version, "supported", or the address of an open issue. */
function isSupported(entry: Entry | undefined, ability = 'basic functionality') {
  return (['android', 'ios'] as const).every((system) => {
    const since = entry?.['sdk-support']?.[ability]?.[system] ?? '';
    if (!/^\d/.test(since)) return since === 'supported';
    return since.localeCompare(PINNED[system], 'en', { numeric: true }) <= 0;
  });
}

function unsupportedProperties(layer: AnyLayer, group: 'layout' | 'paint') {
  return Object.entries(layer[group] ?? {}).flatMap(([name, value]) => {
    const entry = SPEC[`${group}_${layer.type}`][name];
    if (!isSupported(entry)) return [name];
    const readsData = expressionsIn(value).some(([operator]) => READS_DATA.includes(operator));
    return readsData && !isSupported(entry, 'data-driven styling') ? [`data-driven ${name}`] : [];
  });
}

/** What a layer uses that the style specification's support table says a phone lacks. */
export function unsupportedParts(layer: AnyLayer): string[] {
  const operators = expressionsOf(layer).map(([operator]) => operator);
  return [
    ...unsupportedProperties(layer, 'layout'),
    ...unsupportedProperties(layer, 'paint'),
    ...operators.filter((operator) => !isSupported(OPERATORS[operator])),
  ];
}
