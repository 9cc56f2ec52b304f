import type { ReactNode } from 'react';
import { FinderOverlay } from '@/components/screens/finder/FinderOverlay';

/** The bars, buttons and sheets of whatever the user is doing on the map. */
export function ModeOverlay(): ReactNode {
  return <FinderOverlay />;
}
