import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import type { LayerSwitch, ShownLayers } from '@/utils/map/layerSwitches';
import { keepStored } from './keepStored';
import type { SettingsStore } from './settingsStore';

const isOn = z.boolean().catch(true);

/** The summer layer is not kept: it starts as Settings says. */
const storedSchema = z.object({
  winterTrails: isOn,
  areas: isOn,
  access: isOn,
  facilities: isOn,
  stations: isOn,
  businesses: isOn,
  events: isOn,
});

export type MapLayersStore = StoreApi<
  ShownLayers & { show(layer: LayerSwitch, isShown: boolean): void }
>;

export async function createMapLayersStore(
  { keyValue }: Services,
  settings: SettingsStore,
): Promise<MapLayersStore> {
  const store: MapLayersStore = createStore((set) => ({
    ...storedSchema.parse({}),
    summer: settings.getState().showsSummerLayer,
    show: (layer, isShown) => set({ [layer]: isShown }),
  }));
  await keepStored(store, { keyValue, key: 'map layers', schema: storedSchema });

  settings.subscribe(({ showsSummerLayer }, before) => {
    if (showsSummerLayer !== before.showsSummerLayer) store.setState({ summer: showsSummerLayer });
  });
  return store;
}
