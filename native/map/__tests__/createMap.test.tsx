import '@/test/fakes/mapLibreModules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, StyleSheet } from 'react-native';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import { FEATURE_SOURCES } from '@/data/map/featureSources';
import { createMap } from '../createMap';

const { MLRNMapViewModule, MLRNCameraModule, MLRNOfflineModule } = NativeModules;
const CAMERA = { center: [-121.57, 43.99], zoom: 12, bearing: 0 };
const VIEWPORT = { ...CAMERA, bounds: [-121.6, 43.9, -121.5, 44.1] };
const TRAILS = { id: 'trail-lines', type: 'line', source: 'trails' };

const nativeViews = (type: string) => screen.UNSAFE_root.findAllByType(type);
const send = (event: string, nativeEvent = {}) =>
  act(async () => void nativeViews('MLRNMapView')[0].props[event]({ nativeEvent }));

function mount({ MapView } = createMap()) {
  const props = { onGestureStart: jest.fn(), onMove: jest.fn(), onMoveEnd: jest.fn() };
  render(
    <MapView
      {...props}
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      initialCamera={CAMERA}
      sourceVisibility={{ 'online-map': true }}
    />,
  );
  fireEvent(screen.root, 'layout');
  return props;
}

async function loadWithTrails(source = {}) {
  const map = createMap();
  map.setSource('trails', { data: 'file:///trails.json', ...source });
  map.addLayer(TRAILS, 'winter-lines');
  const props = mount(map);
  await send('onDidFinishLoadingStyle');
  return { map, ...props };
}

beforeEach(() => jest.clearAllMocks());

it('fills the screen that it is put on', () => {
  mount();

  expect(screen.root).toHaveStyle(StyleSheet.absoluteFill);
});

describe('layers', () => {
  it('that were added before the view mounted go under their anchor', async () => {
    await loadWithTrails();

    expect(nativeViews('MLRNLayer')[0].props).toMatchObject({
      source: 'trails',
      beforeId: 'winter-lines',
    });
  });

  it('are replaced by id', async () => {
    const { map } = await loadWithTrails();

    act(() => map.addLayer({ ...TRAILS, minzoom: 9 }, 'winter-lines'));

    expect(nativeViews('MLRNLayer').map((layer) => layer.props.minzoom)).toEqual([9]);
  });

  it('are left alone when another source changes', async () => {
    const { map } = await loadWithTrails();
    const { props } = nativeViews('MLRNGeoJSONSource')[0];

    act(() => map.setSource('gps', { data: '{}' }));

    expect(nativeViews('MLRNGeoJSONSource')[0].props).toBe(props);
  });

  it('of the app all reach the native side with every property', async () => {
    const { map } = await loadWithTrails();
    const layers = FEATURE_SOURCES.flatMap(({ overlay }) => overlay.layers(LIGHT_THEME));

    act(() => layers.forEach((layer) => map.addLayer({ ...layer, source: 'trails' }, layer.level)));

    const [, ...sent] = nativeViews('MLRNLayer');
    expect(sent.map(({ props }) => Object.keys(props.reactStyle).length)).toEqual(
      layers.map(({ paint, layout }) => Object.keys({ ...paint, ...layout }).length),
    );
  });
});

describe('clusters', () => {
  const clustering = { radius: 40, maxZoom: 9, sums: ['bright'] };

  it('sum their flags in the long form that iOS needs', async () => {
    await loadWithTrails({ clustering });

    const flag = ['get', 'bright'];
    expect(nativeViews('MLRNGeoJSONSource')[0].props.clusterProperties).toEqual({
      bright: [['+', ['accumulated'], flag], flag],
    });
  });

  it('open at the zoom that their source gives', async () => {
    const { map } = await loadWithTrails({ clustering });

    expect(await map.clusterOpeningZoom('trails', 7)).toBe(11);
  });
});

describe('before the style has loaded', () => {
  it('the choice of tiles waits', async () => {
    mount();
    expect(MLRNMapViewModule.setSourceVisibility).not.toHaveBeenCalled();

    await send('onDidFinishLoadingStyle');

    const [, ...args] = MLRNMapViewModule.setSourceVisibility.mock.lastCall;
    expect(args).toEqual([true, 'online-map', null]);
  });

  it('a camera move waits', async () => {
    const map = createMap();
    mount(map);
    map.moveCamera(CAMERA, 700);

    await send('onDidFinishLoadingStyle');

    expect(MLRNCameraModule.setStop.mock.calls).toEqual([
      [expect.any(Number), { ...CAMERA, duration: 0 }],
    ]);
  });

  it('the library’s own starting camera is not reported', async () => {
    const { onMoveEnd } = mount();

    await send('onRegionDidChange', { ...VIEWPORT, center: [0, 0] });

    expect(onMoveEnd).not.toHaveBeenCalled();
  });
});

describe('the view reports', () => {
  it('where the map comes to rest', async () => {
    const { onMoveEnd } = await loadWithTrails();

    await send('onRegionDidChange', { ...VIEWPORT, pitch: 0, animated: true });

    expect(onMoveEnd).toHaveBeenCalledWith(VIEWPORT);
  });

  it('a gesture, but not a move that the app began', async () => {
    const { onGestureStart } = await loadWithTrails();

    await send('onRegionWillChange', { userInteraction: false });
    await send('onRegionWillChange', { userInteraction: true });

    expect(onGestureStart).toHaveBeenCalledTimes(1);
  });

  it('a tap, with what lies within reach of the finger', async () => {
    const { map } = await loadWithTrails();
    const query = MLRNMapViewModule.queryRenderedFeaturesWithBounds;
    const properties = { featureId: 'trail-1' };
    query.mockResolvedValueOnce([{ geometry: { type: 'LineString' }, properties }]);
    const onPress = jest.fn();
    map.onFeaturePress(onPress);

    await send('onPress', { lngLat: CAMERA.center, point: [100, 200] });

    const hits = [{ sourceId: 'trails', properties, position: null }];
    await waitFor(() => expect(onPress).toHaveBeenCalledWith({ position: CAMERA.center, hits }));
    expect(query.mock.lastCall[1].flat()).toEqual([78, 178, 122, 222]);
  });

  it('a long press', async () => {
    const { map } = await loadWithTrails();
    const onLongPress = jest.fn();
    map.onLongPress(onLongPress);

    await send('onLongPress', { lngLat: CAMERA.center, point: [100, 200] });

    expect(onLongPress).toHaveBeenCalledWith(CAMERA.center);
  });
});

it('clears the tiles that were kept from looking around', async () => {
  await createMap().clearCache();

  expect(MLRNOfflineModule.clearAmbientCache).toHaveBeenCalled();
});
