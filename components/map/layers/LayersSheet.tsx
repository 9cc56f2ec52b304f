import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { useStores } from '@/context/AppContext';
import { LAYER_LABELS, type LayerSwitch } from '@/utils/map/layerSwitches';
import { Legend } from './Legend';

export function LayersSheet({ onClose }: { onClose(): void }): ReactNode {
  const layers = useStore(useStores().mapLayers);
  return (
    <ModalSheet title="Layers" height="72%" onClose={onClose}>
      {(Object.keys(LAYER_LABELS) as LayerSwitch[]).map((layer) => (
        <SwitchRow
          key={layer}
          label={LAYER_LABELS[layer]}
          isOn={layers[layer]}
          onChange={(isOn) => layers.show(layer, isOn)}
        />
      ))}
      <Legend />
    </ModalSheet>
  );
}
