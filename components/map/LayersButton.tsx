import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { LayersSheet } from './layers/LayersSheet';

export function LayersButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton floating icon="layers-outline" label="Layers" onPress={() => setIsOpen(true)} />
      {isOpen && <LayersSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
