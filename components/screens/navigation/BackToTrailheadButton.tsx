import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { useStores } from '@/context/AppContext';
import { TrailheadSheet } from './TrailheadSheet';

/** Leads back to a trailhead from the map, with no tour. */
export function BackToTrailheadButton(): ReactNode {
  const { location } = useStores();
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    void location.getState().requestAccess();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton floating icon="keyboard-return" label="Back to trailhead" onPress={open} />
      {isOpen && <TrailheadSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
