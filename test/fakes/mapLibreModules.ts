import { NativeModules } from 'react-native';

const answering = (answer?: unknown) => jest.fn(async () => answer);

/** The native half of MapLibre. Import it before the library, whose JavaScript then runs for real. */
const mapLibreModules = {
  MLRNMapViewModule: {
    setSourceVisibility: answering(),
    queryRenderedFeaturesWithBounds: answering([]),
  },
  MLRNCameraModule: { setStop: answering() },
  MLRNGeoJSONSourceModule: { getClusterExpansionZoom: answering(11) },
  MLRNOfflineModule: {
    clearAmbientCache: answering(),
    getPacks: answering([]),
    initialize: jest.fn(),
  },
  MLRNLogModule: { onLog: () => ({ remove() {} }) },
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNNetworkModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, mapLibreModules);
