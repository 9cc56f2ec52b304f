import type { ReactNode } from 'react';
import { LocationBanner } from './LocationBanner';

export function MapBanners(): ReactNode {
  return <LocationBanner />;
}
